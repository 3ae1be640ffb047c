import { rockBottom, rockBottomInput, type RockBottom } from '@dive/core/gas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '@/lib/i18n';
import { Calculator } from './Calculator';
import { amount, figure, type Report } from './report';
import { useInputs } from './use-inputs';

const SHARED_ENTRIES = [
  'cylinderL',
  'fillBar',
  'sac',
  'stressFactor',
  'problemMin',
  'ascentRate',
  'stopMin',
  'divers',
] as const;

function reportOf(reserve: RockBottom): Report {
  const { litres, bar, parts, usableBar, usableL, warning } = reserve;
  return {
    headline: i18n.t(warning === 'red' ? 'gas.rockBottom.notEnough' : 'gas.rockBottom.headline', {
      bar,
    }),
    figures: [
      figure('reserve', `${amount(litres, 'litres')} · ${amount(bar, 'bar')}`),
      figure('problem', amount(parts.problemL, 'litres')),
      figure('ascent', amount(parts.ascentL, 'litres')),
      figure('stop', amount(parts.stopL, 'litres')),
      figure('usable', `${amount(usableL, 'litres')} · ${amount(usableBar, 'bar')}`),
    ],
    verdict: reserve,
  };
}

export function RockBottomScreen(): ReactNode {
  const { t } = useTranslation();
  const { fields, valid } = useInputs(rockBottomInput, [
    { name: 'depthM', entry: 'rockBottomDepthM' },
    ...SHARED_ENTRIES.map((name) => ({ name, entry: name })),
  ]);
  return (
    <Calculator
      title={t('gas.rockBottom.title')}
      fields={fields}
      leading={2}
      report={valid && reportOf(rockBottom(valid))}
    />
  );
}
