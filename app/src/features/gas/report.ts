import type { Finding, GasCheck, Verdict } from '@dive/core/gas';
import { i18n } from '@/lib/i18n';
import type { InputState } from './use-inputs';

interface Figure {
  label: string;
  value: string;
}

/** One result, worded once for the screen and for sharing. */
export interface Report {
  headline: string;
  figures: Figure[];
  verdict: Verdict;
}

type Unit = 'percent' | 'metres' | 'bar' | 'litres';
type FigureName =
  | 'o2'
  | 'he'
  | 'mod'
  | 'minDepth'
  | 'ppO2'
  | 'end'
  | 'reserve'
  | 'problem'
  | 'ascent'
  | 'stop'
  | 'usable';

export const amount = (value: number, unit: Unit): string => i18n.t(`gas.units.${unit}`, { value });

export const figure = (name: FigureName, value: string): Figure => ({
  label: i18n.t(`gas.figures.${name}`),
  value,
});

export const wordFinding = ({ code, values }: Finding): string =>
  i18n.t(`gas.findings.${code}`, { replace: values });

export function mixFigures({ modM, minDepthM, ppO2, endM }: GasCheck): Figure[] {
  const known = (name: FigureName, value: number | undefined, unit: Unit): Figure[] =>
    value === undefined ? [] : [figure(name, amount(value, unit))];
  return [
    ...known('mod', modM, 'metres'),
    ...known('minDepth', minDepthM, 'metres'),
    ...known('ppO2', ppO2, 'bar'),
    ...known('end', endM, 'metres'),
  ];
}

export function reportAsText(
  title: string,
  inputs: InputState[],
  { headline, figures, verdict }: Report,
): string {
  const given = inputs.filter(({ value }) => value !== undefined);
  const paragraphs = [
    [title, ...given.map(({ name, text }) => `${i18n.t(`gas.inputs.${name}`)}: ${text.trim()}`)],
    [headline, ...figures.map(({ label, value }) => `${label}: ${value}`)],
    [
      ...verdict.reasons.map((reason) => i18n.t('gas.warning', { reason: wordFinding(reason) })),
      ...verdict.notes.map(wordFinding),
    ],
    [i18n.t('gas.disclaimer')],
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
