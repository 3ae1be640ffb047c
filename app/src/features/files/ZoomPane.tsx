import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/components';

const MOST_ZOOM = 3;

export interface Size {
  width: number;
  height: number;
}

/** Fills the screen, and scrolls both ways. Its content is told how large to draw. */
export function ZoomPane({ children }: { children(size: Size): ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [pane, setPane] = useState<Size>({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);
  return (
    <View className="flex-1">
      <ScrollView
        tabIndex={0}
        className="flex-1"
        onLayout={(event) => setPane(event.nativeEvent.layout)}
      >
        <ScrollView tabIndex={0} horizontal>
          {children({ width: pane.width * zoom, height: pane.height * zoom })}
        </ScrollView>
      </ScrollView>
      <View className="absolute bottom-4 right-4 flex-row gap-2">
        <IconButton
          icon="zoom-out"
          label={t('files.zoomOut')}
          disabled={zoom === 1}
          onPress={() => setZoom(zoom - 1)}
        />
        <IconButton
          icon="zoom-in"
          label={t('files.zoomIn')}
          disabled={zoom === MOST_ZOOM}
          onPress={() => setZoom(zoom + 1)}
        />
      </View>
    </View>
  );
}
