import type { ActivityCard as CardData } from '@dive/core/activities';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityCard } from '@/features/activities/ActivityCard';
import { wordDistance } from '../distance';
import { standsFor, useHighlight } from '../highlight';
import { useOrigin } from '../use-origin';

export function MeasuredCard(props: { activity: CardData; highlighted?: boolean }): ReactNode {
  return <ActivityCard {...props} distance={wordDistance(useOrigin(), props.activity)} />;
}

/** A card beside the map: it and its marker light each other up. */
export function LinkedCard({ activity }: { activity: CardData }): ReactNode {
  const highlighted = useHighlight(({ card, marker, opened }) => {
    const lit = marker ?? opened;
    return card?.id === activity.id || (lit !== null && standsFor(lit, activity));
  });
  const enter = (): void => useHighlight.setState({ card: activity });
  const leave = (): void => useHighlight.setState({ card: null });
  return (
    <View onPointerEnter={enter} onPointerLeave={leave} onFocus={enter} onBlur={leave}>
      <MeasuredCard activity={activity} highlighted={highlighted} />
    </View>
  );
}
