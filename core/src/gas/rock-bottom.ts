import type * as z from 'zod';
import { verdictOf, type Finding, type Verdict } from './findings';
import { barAt, exact, roundDown, roundUp } from './formulas';
import { rockBottomInput } from './inputs';

const STOP_DEPTH_M = exact(5);
const LEAST_ADVISED_BAR = 40;

export interface RockBottom extends Verdict {
  litres: number;
  /** The reserve, and so the pressure at which to start the ascent. It is never capped. */
  bar: number;
  parts: { problemL: number; ascentL: number; stopL: number };
  usableBar: number;
  usableL: number;
}

export function rockBottom(input: z.input<typeof rockBottomInput>): RockBottom {
  const { depthM, cylinderL, fillBar, sac, stressFactor, problemMin, ascentRate, stopMin, divers } =
    rockBottomInput.parse(input);
  const depth = exact(depthM);
  const surfaceLitresAMinute = exact(sac).mul(exact(stressFactor)).mul(divers);

  const problem = exact(problemMin).mul(barAt(depth)).mul(surfaceLitresAMinute);
  const ascent = depth
    .div(exact(ascentRate))
    .mul(barAt(depth.div(2)))
    .mul(surfaceLitresAMinute);
  const stop = exact(stopMin).mul(barAt(STOP_DEPTH_M)).mul(surfaceLitresAMinute);
  const litres = problem.add(ascent).add(stop);
  const bar = roundUp(litres.div(exact(cylinderL)).div(10)) * 10;
  const usableBar = Math.max(0, roundDown(exact(fillBar).sub(bar)));

  const findings: Finding[] = [];
  if (bar >= fillBar) findings.push({ code: 'reserve_exceeds_fill', values: { bar, fillBar } });
  if (bar < LEAST_ADVISED_BAR)
    findings.push({ code: 'small_reserve', values: { bar: LEAST_ADVISED_BAR } });
  findings.push({ code: 'direct_ascent' });

  return {
    litres: roundUp(litres),
    bar,
    parts: { problemL: roundUp(problem), ascentL: roundUp(ascent), stopL: roundUp(stop) },
    usableBar,
    usableL: roundDown(exact(cylinderL).mul(usableBar)),
    ...verdictOf(findings),
  };
}
