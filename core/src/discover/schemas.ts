import * as z from 'zod';
import { ACTIVITY_TYPES } from '../activities';
import { instantOut } from '../contract';
import { place } from '../places';

export const boundsOut = z.tuple([z.number(), z.number(), z.number(), z.number()]);

export const MAX_MARKERS = 300;

const position = {
  /** Stays the same while the map pans. */
  key: z.string(),
  lat: z.number(),
  lon: z.number(),
};

const pin = z.object({
  kind: z.literal('pin'),
  ...position,
  type: z.enum([...ACTIVITY_TYPES, 'site']),
  id: z.string(),
  /** The activity's title or the site's name. */
  name: z.string(),
});

const group = z.object({
  /** Zoom to a cluster's `bounds`. A stack is on one point: list its `bounds` instead. */
  kind: z.enum(['cluster', 'stack']),
  ...position,
  activityCount: z.number(),
  siteCount: z.number(),
  /** Of its activity, if it holds only one. */
  type: z.enum(ACTIVITY_TYPES).optional(),
  bounds: boundsOut,
});

const marker = z.discriminatedUnion('kind', [pin, group]).meta({ id: 'Marker' });
export type Marker = z.output<typeof marker>;

export const mapMarkers = z.object({
  markers: z.array(marker),
  /** What the markers cover: the bounds asked for, widened to whole cells of the cluster grid. */
  bounds: boundsOut,
});
export type MapMarkers = z.output<typeof mapMarkers>;

export const suggestions = z.object({
  places: z.array(place),
  sites: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      /** The nearest town, which tells namesakes apart. */
      area: z.string().nullable(),
      lat: z.number(),
      lon: z.number(),
    }),
  ),
  activities: z.array(
    z.object({
      id: z.string(),
      type: z.enum(ACTIVITY_TYPES),
      title: z.string(),
      placeName: z.string(),
      startAt: instantOut,
      timeZone: z.string(),
      lat: z.number(),
      lon: z.number(),
    }),
  ),
});
export type Suggestions = z.output<typeof suggestions>;
