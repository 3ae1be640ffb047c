import { longitudeSpan } from '@dive/core/basemap';
import { discoverRoutes } from '@dive/core/discover';
import { boxAround, type Bounds, type Position } from '@dive/core/geo';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { WORLD } from '@/features/map/camera';
import type { Camera, GeoMapHandle } from '@/features/map/types';
import { useRouteQuery } from '@/lib/api';
import { useIsWide } from '@/theme';
import { useMemory } from '../memory';
import { useNearMe } from '../near-me';
import type { Search, Where } from '../search';
import { boxAroundMost, WIDEST_ON_PHONE } from './overview';

const UNLIMITED_SHOWN_KM = 100;
/** A lone activity is shown with its coast and a town or two. */
const CLOSEST_OVERVIEW = 9;

function around(where: Where, radiusKm: number | null): Bounds {
  if (where.extent && !radiusKm) return where.extent;
  return boxAround(where, radiusKm ?? UNLIMITED_SHOWN_KM);
}

interface CameraControl {
  camera: Camera;
  /** The diver has moved the map away from what was searched. */
  isMoved: boolean;
  noteMove(): void;
}

/**
 * Points the map at the search: its place, or after a refused "Near me" the place searched last,
 * or else what its words found, or as much as fits of what is coming up.
 */
export function useCamera(
  map: RefObject<GeoMapHandle | null>,
  { where, radiusKm, text }: Search,
  listed: Position[],
): CameraControl {
  const refusals = useNearMe((nearMe) => nearMe.refusals);
  const lastPlace = useMemory((memory) => memory.lastPlace);
  const upcoming = useRouteQuery(discoverRoutes.extent, {}, { offline: true }).data?.bounds;
  const place = where ?? (refusals > 0 ? lastPlace : null);
  const widest = useIsWide() ? 359 : WIDEST_ON_PHONE;
  const followsList = text !== '' || (upcoming && longitudeSpan(upcoming) > widest);
  const overview = (followsList && boxAroundMost(listed.slice(0, 20), widest)) || upcoming;
  const fallback = overview ? { bounds: overview, maxZoom: CLOSEST_OVERVIEW } : WORLD;
  const camera = place ? { bounds: around(place, radiusKm) } : fallback;

  // A new `where` counts even with the same values: "Near me" again goes back there.
  const subject = [where, radiusKm, text, refusals];
  const [movedFrom, setMovedFrom] = useState<unknown[]>();
  const isMoved = subject.every((part, index) => part === movedFrom?.[index]);

  const follow = useEffectEvent(() => {
    const isInView = where?.kind === 'area' && !radiusKm;
    if (!isMoved && !isInView) map.current?.show(camera);
  });
  const target = JSON.stringify(camera);
  useEffect(() => follow(), [target, where, text, refusals]);

  return { camera, isMoved, noteMove: () => setMovedFrom(subject) };
}
