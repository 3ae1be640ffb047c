import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components';
import { useIsWide } from '@/theme';
import { changeSearch, lookIn, NO_FILTERS, toggleFlag } from '../changes';
import { wordDates } from '../date-choice';
import { formatKm } from '../distance';
import { FLAG_NAMES } from '../flags';
import { searchNearMe, useNearMe } from '../near-me';
import { countFilters, type Search } from '../search';
import { wordWhere } from '../word-where';
import { Choices } from './Choices';
import type { Panel } from './FilterSheet';

function ActiveChip({ label, onClear }: { label: string; onClear(): void }): ReactNode {
  const { t } = useTranslation();
  const spokenLabel = t('discover.filters.remove', { label });
  return (
    <Chip selected label={label} spokenLabel={spokenLabel} trailingIcon="x" onPress={onClear} />
  );
}

/** A filter that is off opens its choices; one that is on clears with a tap. */
export function FilterChips({
  search,
  onOpen,
}: {
  search: Search;
  onOpen(panel: Panel): void;
}): ReactNode {
  const { t } = useTranslation();
  // A mouse cannot swipe a row sideways.
  const Row = useIsWide() ? Choices : ChipRow;
  const isLocating = useNearMe((nearMe) => nearMe.busy);
  const { where, text, dates, radiusKm, types, flags } = search;

  const chip = (
    panel: Exclude<Panel, 'all'>,
    value: string,
    cleared: Partial<Search>,
  ): ReactNode =>
    value ? (
      <ActiveChip label={value} onClear={() => changeSearch(cleared)} />
    ) : (
      <Chip
        label={t(`discover.filters.${panel}`)}
        trailingIcon="chevron-down"
        onPress={() => onOpen(panel)}
      />
    );

  return (
    <Row>
      {/* The search field shows the place, unless it is taken by words. */}
      {where && text !== '' && <ActiveChip label={wordWhere(where)} onClear={() => lookIn(null)} />}
      {chip('dates', dates ? wordDates(dates) : '', { dates: null })}
      {where ? (
        chip('distance', radiusKm ? formatKm(radiusKm) : '', { radiusKm: null })
      ) : (
        <Chip
          icon={isLocating ? 'loader' : 'navigation'}
          label={t('discover.nearMe.label')}
          onPress={searchNearMe}
        />
      )}
      {chip('type', types.map((type) => t(`activities.types.${type}`)).join(', '), { types: [] })}
      {FLAG_NAMES.map((flag) => (
        <Chip
          key={flag}
          role="checkbox"
          label={t(`discover.flags.${flag}`)}
          selected={flags.includes(flag)}
          trailingIcon={flags.includes(flag) ? 'x' : undefined}
          onPress={() => toggleFlag(flag, flags)}
        />
      ))}
      {countFilters(search) > 1 && (
        <Chip label={t('discover.filters.clear')} onPress={() => changeSearch(NO_FILTERS)} />
      )}
    </Row>
  );
}
