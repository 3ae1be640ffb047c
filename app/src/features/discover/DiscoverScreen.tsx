import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { IconButton, Screen } from '@/components';
import { Bell } from '@/features/notifications/Bell';
import { useIsWide } from '@/theme';
import { FilterSheet, type Panel } from './filters/FilterSheet';
import { Layer } from './Layer';
import { ResultList } from './list/ResultList';
import { ResultMap } from './map/ResultMap';
import { useResults } from './results';
import { useSearch } from './search';
import { SearchControls } from './SearchControls';
import { useSearchLink } from './use-search-link';

const CONTROLS_HEIGHT = 114;

function HeaderActions(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="plus"
        label={t('discover.newActivity')}
        onPress={() => router.push('/activity/new')}
      />
      <Bell />
    </>
  );
}

// One element, so that a new page of results does not redraw the header.
const ACTIONS = <HeaderActions />;

export function DiscoverScreen(): ReactNode {
  const { t } = useTranslation();
  useSearchLink();
  const search = useSearch();
  const results = useResults(search);
  const isWide = useIsWide();
  const [isTyping, setIsTyping] = useState(false);
  const [sheet, setSheet] = useState({ open: false, panel: 'all' as Panel });
  const [controlsHeight, setControlsHeight] = useState(CONTROLS_HEIGHT);
  const mapFills = !isWide && search.view === 'map';
  const openPanel = useCallback((panel: Panel) => setSheet({ open: true, panel }), []);

  function measureControls({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!isTyping && layout.height > 0) setControlsHeight(layout.height);
  }

  return (
    <Screen
      tabRoot
      scroll={false}
      title={t('common.tabs.browse')}
      savedAt={results.paged.query.dataUpdatedAt}
      actions={ACTIONS}
    >
      <View className="flex-1 flex-row">
        <View className={isWide ? 'w-[420px] border-r border-line' : 'flex-1'}>
          <View
            onLayout={measureControls}
            pointerEvents="box-none"
            className={isTyping ? 'z-10 flex-1 bg-page' : 'z-10'}
          >
            <SearchControls
              search={search}
              isTyping={isTyping}
              onTypingChange={setIsTyping}
              onOpenPanel={openPanel}
            />
          </View>
          <Layer isHidden={isTyping || mapFills}>
            <ResultList search={search} results={results} besideMap={isWide} />
          </Layer>
          {mapFills && (
            <Layer isBehind isHidden={isTyping}>
              <ResultMap search={search} listed={results.paged.items} coveredTop={controlsHeight} />
            </Layer>
          )}
        </View>
        {isWide && <ResultMap besideList search={search} listed={results.paged.items} />}
      </View>
      <FilterSheet
        {...sheet}
        search={search}
        count={results.count}
        onClose={() => setSheet({ ...sheet, open: false })}
      />
    </Screen>
  );
}
