import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COLUMN, IconButton } from '@/components';
import { useIsWide } from '@/theme';
import { changeSearch } from './changes';
import { FilterChips } from './filters/FilterChips';
import type { Panel } from './filters/FilterSheet';
import { countFilters, type Search } from './search';
import { SearchBar } from './SearchBar';

interface SearchControlsProps {
  search: Search;
  isTyping: boolean;
  onTypingChange(isTyping: boolean): void;
  onOpenPanel(panel: Panel): void;
}

/** The search field, its buttons and the chips. Memoised, since the screen renders for each page of results. */
export const SearchControls = memo(function SearchControls({
  search,
  isTyping,
  onTypingChange,
  onOpenPanel,
}: SearchControlsProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const showsMap = search.view === 'map';
  const filterCount = countFilters(search);
  return (
    <>
      <SearchBar search={search} isOpen={isTyping} onOpenChange={onTypingChange}>
        <IconButton
          square
          icon="filter"
          label={
            filterCount
              ? t('discover.filters.withCount', { count: filterCount })
              : t('discover.filters.title')
          }
          badge={filterCount}
          badgeTone="accent"
          onPress={() => onOpenPanel('all')}
        />
        {!isWide && (
          <IconButton
            square
            filled
            icon={showsMap ? 'list' : 'map'}
            label={t(showsMap ? 'discover.showList' : 'discover.showMap')}
            onPress={() => changeSearch({ view: showsMap ? 'list' : 'map' })}
          />
        )}
      </SearchBar>
      {!isTyping && (
        <View className={`${COLUMN} pt-2`}>
          <FilterChips search={search} onOpen={onOpenPanel} />
        </View>
      )}
    </>
  );
});
