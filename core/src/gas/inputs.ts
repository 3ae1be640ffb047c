import * as z from 'zod';
import { problem } from '../contract';

/** The least and greatest value of each input. */
export const GAS_LIMITS = {
  depthM: [1, 150],
  maxPpO2: [1, 1.6],
  maxEndM: [10, 60],
  o2: [1, 100],
  he: [0, 99],
  sac: [5, 60],
  stressFactor: [1, 5],
  problemMin: [0, 30],
  ascentRate: [1, 18],
  stopMin: [0, 30],
  cylinderL: [1, 50],
  divers: [1, 4],
  fillBar: [1, 350],
} as const;
export type GasInputName = keyof typeof GAS_LIMITS;

export const GAS_DEFAULTS = {
  maxPpO2: 1.4,
  maxEndM: 30,
  he: 0,
  sac: 20,
  stressFactor: 1.5,
  problemMin: 1,
  ascentRate: 9,
  stopMin: 3,
  divers: 2,
  fillBar: 200,
} as const;

export function gasInput(name: GasInputName): z.ZodNumber {
  const [min, max] = GAS_LIMITS[name];
  const number = name === 'divers' ? z.int() : z.number();
  return number.refine(
    (value) => value >= min && value <= max,
    problem('out_of_range', { values: { min, max } }),
  );
}

const withDefault = (name: keyof typeof GAS_DEFAULTS): z.ZodDefault<z.ZodNumber> =>
  gasInput(name).default(GAS_DEFAULTS[name]);

export const bestMixInput = z.object({
  depthM: gasInput('depthM'),
  maxPpO2: withDefault('maxPpO2'),
  trimix: z.boolean().default(false),
  maxEndM: withDefault('maxEndM'),
});

export const checkGasInput = z
  .object({
    o2: gasInput('o2'),
    he: withDefault('he'),
    maxPpO2: withDefault('maxPpO2'),
    maxEndM: withDefault('maxEndM'),
    depthM: gasInput('depthM').optional(),
  })
  .refine(({ o2, he }) => o2 + he <= 100, problem('mix_over_100', { field: 'he' }));

export const rockBottomInput = z.object({
  depthM: gasInput('depthM'),
  cylinderL: gasInput('cylinderL'),
  fillBar: withDefault('fillBar'),
  sac: withDefault('sac'),
  stressFactor: withDefault('stressFactor'),
  problemMin: withDefault('problemMin'),
  ascentRate: withDefault('ascentRate'),
  stopMin: withDefault('stopMin'),
  divers: withDefault('divers'),
});
