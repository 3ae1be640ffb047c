import { describe, expect, test } from 'vitest';
import { bestMix, checkGas, rockBottom } from '.';

const codes = (findings) => findings.map(({ code }) => code);

describe('best mix', () => {
  test.each([
    [{ depthM: 30 }, { o2: 35, he: 0, modM: 30, warning: 'none' }],
    [{ depthM: 40 }, { o2: 28, modM: 40, warning: 'none' }],
    [{ depthM: 1 }, { o2: 100, modM: 4, warning: 'none' }],
    [
      { depthM: 30, maxPpO2: 1.6 },
      { o2: 40, warning: 'amber' },
    ],
    [{ depthM: 56.6 }, { o2: 21, isSuggestion: true, warning: 'none' }],
    [{ depthM: 56.7 }, { o2: 21, modM: 56.6, isSuggestion: false, warning: 'red' }],
    [
      { depthM: 20, trimix: true },
      { o2: 46, he: 0 },
    ],
    [
      { depthM: 60, trimix: true },
      { o2: 20, he: 43, warning: 'none' },
    ],
    [
      { depthM: 100, trimix: true },
      { o2: 12, he: 64, minDepthM: 3.4, warning: 'red' },
    ],
  ])('%o gives %o', (input, result) => expect(bestMix(input)).toMatchObject(result));
});

describe('gas check', () => {
  test.each([
    [
      { o2: 67, he: 0, maxPpO2: 1.6 },
      { modM: 13.8, warning: 'none' },
    ],
    [
      { o2: 28, he: 0, depthM: 40 },
      { modM: 40, ppO2: 1.4, warning: 'none' },
    ],
    [
      { o2: 10, he: 50 },
      { modM: 130, minDepthM: 6, warning: 'red' },
    ],
    [{ o2: 16, he: 50 }, { warning: 'none' }],
    [
      { o2: 32, he: 0, depthM: 40, maxPpO2: 1.6 },
      { ppO2: 1.6, warning: 'amber' },
    ],
    [
      { o2: 32, he: 0, depthM: 40.1 },
      { ppO2: 1.61, warning: 'red' },
    ],
    [
      { o2: 32, he: 0, depthM: 30, maxPpO2: 1.2 },
      { ppO2: 1.28, warning: 'amber' },
    ],
    [{ o2: 21, he: 70, depthM: 5 }, { endM: 0 }],
    [{ o2: 21, he: 35, depthM: 45 }, { endM: 25.8 }],
  ])('%o gives %o', (input, result) => expect(checkGas(input)).toMatchObject(result));

  test('a deep END is a note, and the colour stays with oxygen', () => {
    const { warning, notes } = checkGas({ o2: 21, he: 0, depthM: 40 });
    expect([warning, codes(notes)]).toEqual(['none', ['end_above_limit']]);
  });
});

describe('rock bottom', () => {
  test('30 m on 12 L, with the defaults', () => {
    expect(rockBottom({ depthM: 30, cylinderL: 12 })).toMatchObject({
      parts: { problemL: 240, ascentL: 500, stopL: 270 },
      litres: 1010,
      bar: 90,
      usableBar: 110,
      usableL: 1320,
      warning: 'none',
    });
  });

  test('a reserve at or above the fill is red, and is not capped', () => {
    expect(rockBottom({ depthM: 30, cylinderL: 12, fillBar: 90 }).warning).toBe('red');
    expect(rockBottom({ depthM: 60, cylinderL: 7 })).toMatchObject({
      bar: 330,
      usableBar: 0,
      warning: 'red',
    });
  });

  test('a reserve under 40 bar stands, with advice', () => {
    const { bar, notes } = rockBottom({ depthM: 10, cylinderL: 24 });
    expect([bar, codes(notes)]).toEqual([30, ['small_reserve', 'direct_ascent']]);
  });
});

test.each([
  () => bestMix({ depthM: 0.9 }),
  () => bestMix({ depthM: 151 }),
  () => bestMix({ depthM: NaN }),
  () => bestMix({ depthM: 30, maxPpO2: 1.7 }),
  () => checkGas({ o2: 0, he: 0 }),
  () => checkGas({ o2: 50, he: 51 }),
  () => rockBottom({ depthM: 30, cylinderL: 12, sac: 4 }),
  () => rockBottom({ depthM: 30, cylinderL: 12, divers: 1.5 }),
])('an input out of range throws: %s', (calculate) => expect(calculate).toThrow());
