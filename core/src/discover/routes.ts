import * as z from 'zod';
import { activityCard } from '../activities';
import { pageOf, pageQuery, problem, queryFlag, route, text } from '../contract';
import { filters, MAX_SEARCH_LENGTH, queryBounds, SORTS } from './filters';
import { boundsOut, mapMarkers, suggestions } from './schemas';

const listQuery = filters
  .safeExtend({ ...pageQuery.shape, sort: z.enum(SORTS).default('soonest') })
  .refine(
    ({ sort, near }) => sort !== 'nearest' || near !== undefined,
    problem('origin_required', { field: 'near' }),
  );
export type ListQuery = z.output<typeof listQuery>;

const mapQuery = filters.safeExtend({
  bounds: queryBounds,
  /** Dive sites are shown whatever the filters, unless this is false. */
  sites: queryFlag.default(true),
});
export type MapQuery = z.output<typeof mapQuery>;

export const discoverRoutes = {
  list: route({
    method: 'get',
    path: '/activities',
    summary: 'Published activities that have not ended, soonest or nearest first',
    access: 'anyone',
    query: listQuery,
    response: pageOf(activityCard),
  }),
  count: route({
    method: 'get',
    path: '/activities/count',
    summary: 'How many activities the list holds under these filters',
    access: 'anyone',
    query: filters,
    response: z.object({ count: z.number() }),
  }),
  map: route({
    method: 'get',
    path: '/activities/map',
    summary: 'Pins and clusters for the activities and dive sites in the visible bounds',
    access: 'anyone',
    query: mapQuery,
    response: mapMarkers,
  }),
  extent: route({
    method: 'get',
    path: '/activities/extent',
    summary: 'A box around all upcoming activities, or null with none',
    access: 'anyone',
    response: z.object({ bounds: boundsOut.nullable() }),
  }),
  suggest: route({
    method: 'get',
    path: '/search',
    summary: 'Places, dive sites and activities for what has been typed so far',
    access: 'anyone',
    query: z.object({ q: text(MAX_SEARCH_LENGTH).default('') }),
    response: suggestions,
  }),
};
