import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  View,
  type GestureResponderEvent,
  type RefreshControlProps,
} from 'react-native';
import { useColors } from '@/theme';

const PULL_PIXELS = 72;

const fingerY = ({ nativeEvent }: GestureResponderEvent): number =>
  nativeEvent.touches[0]?.pageY ?? 0;

/** react-native-web's RefreshControl does nothing. A ScrollView puts itself inside this one. */
export function PullToRefresh({
  refreshing,
  onRefresh,
  style,
  children,
}: RefreshControlProps): ReactNode {
  const { t } = useTranslation();
  const { accent } = useColors();
  const startY = useRef(Infinity);
  const [isPulled, setIsPulled] = useState(false);

  function start(event: GestureResponderEvent): void {
    const frame = event.currentTarget as unknown as Element;
    // A sheet's touches bubble here through React, though it lies elsewhere in the page.
    const isInside = frame.contains(event.target as unknown as Element);
    const isAtTop = (frame.firstElementChild?.scrollTop ?? 0) <= 0;
    startY.current = isInside && isAtTop ? fingerY(event) : Infinity;
  }

  function release(): void {
    if (isPulled) onRefresh?.();
    setIsPulled(false);
  }

  return (
    <View
      style={style}
      onTouchStart={start}
      onTouchMove={(event) => setIsPulled(fingerY(event) - startY.current > PULL_PIXELS)}
      onTouchEnd={release}
      onTouchCancel={() => setIsPulled(false)}
    >
      {children}
      {(isPulled || refreshing) && (
        <View className="absolute top-3 self-center rounded-full border border-line bg-card p-2">
          <ActivityIndicator aria-label={t('common.loading')} color={accent} />
        </View>
      )}
    </View>
  );
}
