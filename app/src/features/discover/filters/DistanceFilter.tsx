import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, SectionLabel, Text } from '@/components';
import { changeSearch } from '../changes';
import { formatKm, RADII_KM } from '../distance';
import { searchNearMe, useNearMe } from '../near-me';
import type { Search } from '../search';
import { wordWhere } from '../word-where';
import { Choices } from './Choices';

export function DistanceFilter({
  search,
  onChosen,
}: {
  search: Search;
  onChosen?(): void;
}): ReactNode {
  const { t } = useTranslation();
  const busy = useNearMe((nearMe) => nearMe.busy);
  const { where, radiusKm } = search;
  if (!where) {
    return (
      <>
        <SectionLabel>{t('discover.filters.distance')}</SectionLabel>
        <Text tone="muted">{t('discover.filters.needsOrigin')}</Text>
        <Button
          variant="outline"
          icon="navigation"
          label={t('discover.nearMe.label')}
          busy={busy}
          onPress={searchNearMe}
        />
      </>
    );
  }
  const origin = where.kind === 'device' ? t('discover.nearMe.you') : wordWhere(where);
  const unlimited = t(where.extent ? 'discover.filters.wholeArea' : 'discover.filters.anyDistance');
  return (
    <>
      <SectionLabel>{t('discover.filters.distanceFrom', { origin })}</SectionLabel>
      <Choices>
        {[null, ...RADII_KM].map((km) => (
          <Chip
            key={km}
            role="radio"
            label={km ? formatKm(km) : unlimited}
            selected={radiusKm === km}
            onPress={() => {
              changeSearch({ radiusKm: km });
              onChosen?.();
            }}
          />
        ))}
      </Choices>
    </>
  );
}
