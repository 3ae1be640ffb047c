import type * as z from 'zod';
import { verdictOf, type Finding, type Verdict } from './findings';
import {
  barAt,
  depthOfPpO2,
  exact,
  fractionOf,
  narcoticDepth,
  roundDown,
  roundUp,
} from './formulas';
import { checkGasInput } from './inputs';

const WORKING_PPO2 = exact(1.4);
const CONTINGENCY_PPO2 = exact(1.6);
const LEAST_PPO2 = exact(0.16);

export interface GasCheck extends Verdict {
  modM: number;
  /** For a hypoxic mix, the depth from which it can be breathed. */
  minDepthM?: number;
  ppO2?: number;
  endM?: number;
}

/** Warnings are decided on exact values; the figures are then rounded towards safety. */
export function checkGas(input: z.input<typeof checkGasInput>): GasCheck {
  const { o2, he, maxPpO2, maxEndM, depthM } = checkGasInput.parse(input);
  const fO2 = fractionOf(o2);
  const modM = roundDown(depthOfPpO2(exact(maxPpO2), fO2), 1);
  const hypoxia = fO2.lt(LEAST_PPO2)
    ? { minDepthM: roundUp(depthOfPpO2(LEAST_PPO2, fO2), 1) }
    : undefined;
  const findings: Finding[] = hypoxia ? [{ code: 'hypoxic', values: hypoxia }] : [];
  if (depthM === undefined) return { modM, ...hypoxia, ...verdictOf(findings) };

  const exactPpO2 = fO2.mul(barAt(exact(depthM)));
  const ppO2 = roundUp(exactPpO2, 2);
  if (exactPpO2.gt(CONTINGENCY_PPO2)) findings.push({ code: 'ppo2_above_1_6', values: { ppO2 } });
  else if (exactPpO2.gt(WORKING_PPO2)) findings.push({ code: 'ppo2_above_1_4', values: { ppO2 } });
  if (exactPpO2.gt(exact(maxPpO2)))
    findings.push({ code: 'beyond_mod', values: { modM, maxPpO2 } });

  const exactEnd = narcoticDepth(exact(depthM), fractionOf(he));
  const endM = Math.max(0, roundUp(exactEnd, 1));
  if (exactEnd.gt(exact(maxEndM)))
    findings.push({ code: 'end_above_limit', values: { endM, maxEndM } });

  return { modM, ppO2, endM, ...hypoxia, ...verdictOf(findings) };
}
