import type * as z from 'zod';
import { checkGas, type GasCheck } from './check-gas';
import { verdictOf, type Finding } from './findings';
import { barAt, exact, heliumForEnd, roundDown, roundUp } from './formulas';
import { bestMixInput } from './inputs';

const AIR_O2 = 21;

export interface BestMix extends GasCheck {
  o2: number;
  he: number;
  /** False where no nitrox will do: 21% and its MOD are then the reason, not a mix to dive. */
  isSuggestion: boolean;
}

export function bestMix(input: z.input<typeof bestMixInput>): BestMix {
  const { depthM, maxPpO2, trimix, maxEndM } = bestMixInput.parse(input);
  const richestO2 = Math.min(
    100,
    roundDown(
      exact(maxPpO2)
        .div(barAt(exact(depthM)))
        .mul(100),
    ),
  );
  const o2 = trimix ? richestO2 : Math.max(AIR_O2, richestO2);
  const he = trimix
    ? Math.max(0, roundUp(heliumForEnd(exact(depthM), exact(maxEndM)).mul(100)))
    : 0;

  const check = checkGas({ o2, he, maxPpO2, maxEndM, depthM });
  const isSuggestion = o2 === richestO2;
  const tooDeep: Finding[] = isSuggestion
    ? []
    : [{ code: 'no_safe_nitrox', values: { modM: check.modM } }];
  return {
    ...check,
    o2,
    he,
    isSuggestion,
    ...verdictOf([...tooDeep, ...check.reasons, ...check.notes]),
  };
}
