import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bestMix, checkGas, GAS_LIMITS, rockBottom } from '.';

const steps = (from: number, to: number, by: number) =>
  Array.from({ length: (to - from) / by + 1 }, (_, step) => from + step * by);

// Whole decimetres and centibars, so that the checks are integer arithmetic of their own.
test('over every depth and limit, a mix is within its limits or carries a warning', () => {
  const faults = [];
  for (const decimetres of steps(10, 1500, 1)) {
    for (const centibars of steps(100, 160, 5)) {
      for (const trimix of [false, true]) {
        const maxEndM = 10 + ((decimetres + centibars) % 51);
        const input = { depthM: decimetres / 10, maxPpO2: centibars / 100, trimix, maxEndM };
        const { o2, he, modM, warning, isSuggestion } = bestMix(input);
        const passes = (percent: number, limit: number) =>
          percent * (decimetres + 100) > limit * 100;
        const holds = {
          redPastLimit: !passes(o2, centibars) || (warning === 'red' && !isSuggestion),
          redIfHypoxic: o2 >= 16 || warning === 'red',
          warnedPastWorkingLimit: !passes(o2, 140) || warning !== 'none',
          modReachesDepth: !isSuggestion || modM >= input.depthM,
          richest: o2 === 100 || passes(o2 + 1, centibars),
          endWithinLimit: !trimix || (decimetres + 100) * (100 - he) <= (maxEndM + 10) * 1000,
          asGasCheck: !isSuggestion || checkGas({ ...input, o2, he }).warning === warning,
        };
        if (Object.values(holds).includes(false)) faults.push({ input, holds });
      }
    }
  }
  expect(faults.slice(0, 3)).toEqual([]);
});

test('the reserve never falls as depth or consumption rises', () => {
  const within = (name: keyof typeof GAS_LIMITS) =>
    fc
      .integer({ min: GAS_LIMITS[name][0] * 10, max: GAS_LIMITS[name][1] * 10 })
      .map((tenths) => tenths / 10);
  const names = [
    'cylinderL',
    'sac',
    'stressFactor',
    'problemMin',
    'ascentRate',
    'stopMin',
    'depthM',
  ] as const;
  const plans = fc.record({
    ...Object.fromEntries(names.map((name) => [name, within(name)])),
    divers: fc.integer({ min: 1, max: 4 }),
  });
  fc.assert(
    fc.property(plans, (plan) => {
      for (const name of ['depthM', 'sac'] as const) {
        const reserves = steps(...GAS_LIMITS[name], 1).map((value) =>
          rockBottom({ ...plan, [name]: value }),
        );
        for (const figure of ['litres', 'bar']) {
          const series = reserves.map((reserve) => reserve[figure]);
          expect(series).toEqual(series.toSorted((a, b) => a - b));
        }
        expect(reserves.every(({ bar }) => bar > 0 && bar % 10 === 0)).toBe(true);
      }
    }),
    { seed: 7, numRuns: 50 },
  );
});
