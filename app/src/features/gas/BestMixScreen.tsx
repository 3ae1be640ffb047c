import { bestMix, bestMixInput, type BestMix } from '@dive/core/gas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Segmented } from '@/components';
import { i18n } from '@/lib/i18n';
import { Calculator } from './Calculator';
import { useEntries } from './entries';
import { amount, figure, mixFigures, type Report } from './report';
import { useInputs } from './use-inputs';

function reportOf(mix: BestMix): Report {
  const { o2, he, isSuggestion } = mix;
  if (!isSuggestion) return { headline: i18n.t('gas.bestMix.noNitrox'), figures: [], verdict: mix };
  return {
    headline: i18n.t(he > 0 ? 'gas.bestMix.trimixOf' : 'gas.bestMix.oxygenOf', { o2, he }),
    figures: [
      figure('o2', amount(o2, 'percent')),
      figure('he', amount(he, 'percent')),
      ...mixFigures(mix),
    ],
    verdict: mix,
  };
}

const chooseTrimix = (trimix: boolean): void => useEntries.setState({ trimix });

export function BestMixScreen(): ReactNode {
  const { t } = useTranslation();
  const trimix = useEntries((entries) => entries.trimix);
  const { fields, valid } = useInputs(bestMixInput, [
    { name: 'depthM', entry: 'bestMixDepthM' },
    { name: 'maxPpO2', entry: 'maxPpO2' },
    { name: 'maxEndM', entry: 'maxEndM' },
  ]);
  const mix = valid && bestMix({ ...valid, trimix });
  const gases = [
    { value: false, label: t('gas.bestMix.nitrox') },
    { value: true, label: t('gas.bestMix.trimix') },
  ];

  return (
    <Calculator
      title={t('gas.bestMix.title')}
      fields={fields}
      leading={2}
      report={mix && reportOf(mix)}
      mode={<Segmented options={gases} value={trimix} onChange={chooseTrimix} />}
      remedy={
        mix?.isSuggestion === false && (
          <Button label={t('gas.bestMix.useTrimix')} onPress={() => chooseTrimix(true)} />
        )
      }
    >
      {valid && (
        <Button
          variant="outline"
          label={t('gas.bestMix.toRockBottom', { depthM: valid.depthM })}
          onPress={() => router.push(`/calculators/rock-bottom?depth=${valid.depthM}`)}
        />
      )}
    </Calculator>
  );
}
