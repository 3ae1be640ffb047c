import { checkGas, checkGasInput } from '@dive/core/gas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Calculator } from './Calculator';
import { mixFigures } from './report';
import { useInputs } from './use-inputs';

export function GasCheckScreen(): ReactNode {
  const { t } = useTranslation();
  const { fields, valid } = useInputs(checkGasInput, [
    { name: 'o2', entry: 'o2' },
    { name: 'he', entry: 'he' },
    { name: 'depthM', entry: 'gasCheckDepthM', optional: true },
    { name: 'maxPpO2', entry: 'maxPpO2' },
    { name: 'maxEndM', entry: 'maxEndM' },
  ]);
  const check = valid && checkGas(valid);
  const report = check && {
    headline: t('gas.gasCheck.headline', { modM: check.modM }),
    figures: mixFigures(check),
    verdict: check,
  };
  return <Calculator title={t('gas.gasCheck.title')} fields={fields} leading={4} report={report} />;
}
