import { ACTIVITY_TYPES } from '@dive/core/activities';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, SectionLabel, Sheet } from '@/components';
import { TYPE_ICONS } from '@/features/activities/look';
import { changeSearch, NO_FILTERS, toggled, toggleFlag } from '../changes';
import type { DateChoice } from '../date-choice';
import { FLAG_NAMES, FLAGS } from '../flags';
import { countFilters, type Search } from '../search';
import { Choices } from './Choices';
import { DatePresets, ExactDates, WeekGrid } from './DateFilter';
import { DistanceFilter } from './DistanceFilter';

/** Every filter, or the one whose chip was tapped. */
export type Panel = 'all' | 'dates' | 'distance' | 'type';

interface FilterSheetProps {
  open: boolean;
  panel: Panel;
  search: Search;
  count: number | undefined;
  onClose(): void;
}

function TypeFilter({ types }: Pick<Search, 'types'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Choices>
      {ACTIVITY_TYPES.map((type) => (
        <Chip
          key={type}
          role="checkbox"
          icon={types.includes(type) ? 'check' : TYPE_ICONS[type]}
          label={t(`activities.types.${type}`)}
          selected={types.includes(type)}
          onPress={() => changeSearch({ types: toggled(types, type) })}
        />
      ))}
    </Choices>
  );
}

function FlagFilter({ flags }: Pick<Search, 'flags'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Choices>
      {FLAG_NAMES.map((flag) => (
        <Chip
          key={flag}
          role="checkbox"
          icon={flags.includes(flag) ? 'check' : FLAGS[flag].icon}
          label={t(`discover.flags.${flag}`)}
          selected={flags.includes(flag)}
          onPress={() => toggleFlag(flag, flags)}
        />
      ))}
    </Choices>
  );
}

/** A choice takes effect at once, and the button at the foot counts what it leaves. */
export function FilterSheet({ open, panel, search, count, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const { dates, types, flags } = search;
  const setDates = (chosen: DateChoice | null): void => changeSearch({ dates: chosen });
  const finishWith = (chosen: DateChoice | null): void => {
    setDates(chosen);
    onClose();
  };
  const panels: Record<Panel, ReactNode> = {
    type: <TypeFilter types={types} />,
    distance: <DistanceFilter search={search} onChosen={onClose} />,
    dates: (
      <>
        <DatePresets dates={dates} onChange={finishWith} />
        <SectionLabel>{t('discover.dates.weeks')}</SectionLabel>
        <WeekGrid onChange={finishWith} />
        <ExactDates dates={dates} onChange={setDates} />
      </>
    ),
    all: (
      <View className="gap-1.5">
        <SectionLabel>{t('discover.filters.type')}</SectionLabel>
        <TypeFilter types={types} />
        <SectionLabel>{t('discover.filters.dates')}</SectionLabel>
        <DatePresets dates={dates} onChange={setDates} />
        <View className="pb-2">
          <ExactDates dates={dates} onChange={setDates} />
        </View>
        <DistanceFilter search={search} />
        <SectionLabel>{t('discover.filters.only')}</SectionLabel>
        <FlagFilter flags={flags} />
      </View>
    ),
  };

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t(`discover.filters.${panel === 'all' ? 'title' : panel}`)}
    >
      {panels[panel]}
      <View className="flex-row flex-wrap gap-3">
        {panel === 'all' && countFilters(search) > 0 && (
          <Button
            variant="outline"
            label={t('discover.filters.clear')}
            onPress={() => changeSearch(NO_FILTERS)}
          />
        )}
        <Button
          className="grow"
          label={
            count === undefined
              ? t('discover.filters.show')
              : t('discover.filters.showCount', { count })
          }
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}
