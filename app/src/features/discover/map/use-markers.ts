import type { ActivityCard } from '@dive/core/activities';
import { discoverRoutes, type FiltersInput, type Marker } from '@dive/core/discover';
import type { Bounds } from '@dive/core/geo';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapMarker, MarkerLook } from '@/features/map/types';
import { useRouteQuery } from '@/lib/api';
import { useIsOnline } from '@/stores/connection';

export type DrawnMarker = Marker & MapMarker;

function lookOf(marker: Marker): MarkerLook {
  if (marker.kind === 'pin')
    return marker.type === 'site' ? { kind: 'site' } : { kind: 'activity', type: marker.type };
  const { activityCount, siteCount, type } = marker;
  // One activity at its site looks like that activity.
  if (type) return { kind: 'activity', type };
  return { kind: 'cluster', count: activityCount || siteCount, sitesOnly: activityCount === 0 };
}

export function labelOf(marker: Marker, t: TFunction): string {
  if (marker.kind === 'pin') {
    const type =
      marker.type === 'site' ? t('discover.map.site') : t(`activities.types.${marker.type}`);
    return `${type}: ${marker.name}`;
  }
  const { activityCount, siteCount } = marker;
  return [
    activityCount > 0 && t('discover.count', { count: activityCount }),
    siteCount > 0 && t('discover.map.sites', { count: siteCount }),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Offline, the saved cards stand in for the server's markers. */
function markersOf(cards: ActivityCard[]): Marker[] {
  const byPoint = new Map<string, Marker>();
  for (const { id, type, title, lat, lon } of cards) {
    const point = { key: `${lat},${lon}`, lat, lon };
    const there = byPoint.get(point.key);
    const activityCount = there?.kind === 'stack' ? there.activityCount + 1 : 2;
    byPoint.set(
      point.key,
      there
        ? { ...point, kind: 'stack', activityCount, siteCount: 0, bounds: [lon, lat, lon, lat] }
        : { ...point, kind: 'pin', id, type, name: title },
    );
  }
  return [...byPoint.values()];
}

interface Markers {
  markers: DrawnMarker[];
  /** Set when they did not load. */
  retry?(): unknown;
}

/**
 * The markers in view. Each view is a query of its own, so a late reply cannot replace a newer
 * one, and the last markers stay until the next have come.
 */
export function useMarkers(
  filters: FiltersInput,
  bounds: Bounds | undefined,
  listed: ActivityCard[],
): Markers {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, isError, refetch } = useRouteQuery(
    discoverRoutes.map,
    { query: { ...filters, bounds: bounds?.map((edge) => Number(edge.toFixed(6))).join() ?? '' } },
    { enabled: bounds !== undefined, keepPrevious: true },
  );
  const markers = useMemo(
    () =>
      (isOnline ? (data?.markers ?? []) : markersOf(listed)).map((marker) => ({
        ...marker,
        look: lookOf(marker),
        label: labelOf(marker, t),
      })),
    [isOnline, data, listed, t],
  );
  return { markers, retry: isError && isOnline ? refetch : undefined };
}
