// Unrounded, in fractions: in floating point, 40 m at 1.4 gives 27% where 28% is right.
import Fraction from 'fraction.js';

/** The decimal that was typed, not the binary number nearest to it. */
export const exact = (value: number): Fraction => new Fraction(value.toFixed(12));

export const fractionOf = (percent: number): Fraction => exact(percent).div(100);

/** Absolute pressure, at 10 m to the bar. */
export const barAt = (depthM: Fraction): Fraction => depthM.div(10).add(1);

const depthAt = (bar: Fraction): Fraction => bar.sub(1).mul(10);

/** The depth at which a mix reaches that ppO2. */
export const depthOfPpO2 = (ppO2: Fraction, fO2: Fraction): Fraction => depthAt(ppO2.div(fO2));

/** Oxygen counts as narcotic, so helium alone makes a depth shallower. */
export const narcoticDepth = (depthM: Fraction, fHe: Fraction): Fraction =>
  depthAt(barAt(depthM).mul(fHe.neg().add(1)));

export const heliumForEnd = (depthM: Fraction, endM: Fraction): Fraction =>
  barAt(endM).div(barAt(depthM)).neg().add(1);

export const roundUp = (value: Fraction, places = 0): number => value.ceil(places).valueOf();

export const roundDown = (value: Fraction, places = 0): number => value.floor(places).valueOf();
