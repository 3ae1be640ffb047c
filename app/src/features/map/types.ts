import type { ActivityType } from '@dive/core/activities';
import type { Bounds, Position } from '@dive/core/geo';
import type { Ref } from 'react';

export type MarkerLook =
  | { kind: 'activity'; type: ActivityType }
  /** `sitesOnly` is for a group that holds no activity. */
  | { kind: 'cluster'; count: number; sitesOnly?: boolean }
  | { kind: 'site' }
  /** A meeting point, or a position being chosen. */
  | { kind: 'place' };

export interface MapMarker extends Position {
  /** A marker whose key stays from one reply to the next is not drawn anew. */
  key: string;
  /** What a screen reader says. */
  label: string;
  look: MarkerLook;
}

/** At zoom 0 the world is 512 points wide, and each step doubles that. */
export interface Focus {
  center: Position;
  zoom: number;
}

/** What to show: a point at a zoom, or the whole of a box. */
export type Camera = Focus | { bounds: Bounds; maxZoom?: number };

export interface Viewport extends Focus {
  /** Longitudes lie within ±180, and a world-wide view runs from −180 to 180. */
  bounds: Bounds;
  /** False for the first view, and after `show`. */
  byUser: boolean;
}

/** How much of the map other views cover. Cameras and the credit keep clear of it. */
export interface Inset {
  top?: number;
  bottom?: number;
}

export interface GeoMapHandle {
  show(camera: Camera): void;
}

export interface GeoMapProps<Marker extends MapMarker = MapMarker> {
  /** What a screen reader calls the map. */
  label: string;
  /** Read once. Move the map afterwards with `ref.current.show`. */
  initialCamera: Camera;
  markers: readonly Marker[];
  /** This marker is larger and has a halo. */
  selectedKey?: string | null;
  /** Without it, markers are pictures and not buttons. */
  onMarkerPress?(marker: Marker): void;
  /** On the web: the pointer or the keyboard's focus is on a marker, or has left it. */
  onMarkerHover?(marker: Marker | null): void;
  /** A press on the map, away from any marker. */
  onPress?(position: Position): void;
  /** Called for the first view, and whenever the map comes to rest. */
  onViewChange?(viewport: Viewport): void;
  inset?: Inset;
  /** A picture of a map, which lets the page scroll over it. */
  still?: boolean;
  ref?: Ref<GeoMapHandle>;
}
