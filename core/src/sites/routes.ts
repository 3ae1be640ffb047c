import * as z from 'zod';
import { activityCard } from '../activities';
import {
  idParams,
  latitude,
  longitude,
  pageOf,
  pageQuery,
  queryNumber,
  route,
  text,
} from '../contract';
import { queryBounds } from '../discover';
import {
  MAX_SITE_NAME,
  newCondition,
  newSite,
  newSitePhoto,
  site,
  siteCondition,
  siteDetail,
  sitePhoto,
} from './schemas';

const listOfSite = { method: 'get', access: 'anyone', params: idParams, query: pageQuery } as const;
const addToSite = { method: 'post', access: 'user', params: idParams, status: 201 } as const;
const deleteOwn = { method: 'delete', access: 'user', params: idParams } as const;

export const siteRoutes = {
  list: route({
    method: 'get',
    path: '/sites',
    summary: 'Dive sites by name. Every word of `q` must be in the name',
    access: 'anyone',
    query: pageQuery.extend({ bounds: queryBounds.optional(), q: text(MAX_SITE_NAME).optional() }),
    response: pageOf(site),
  }),
  namesakes: route({
    method: 'get',
    path: '/sites/namesakes',
    summary: 'Sites of a like name close to a position, nearest first',
    access: 'anyone',
    query: z.object({
      name: text(MAX_SITE_NAME, 1),
      lat: queryNumber(latitude),
      lon: queryNumber(longitude),
    }),
    response: pageOf(site.extend({ distanceKm: z.number() })),
  }),
  create: route({
    method: 'post',
    path: '/sites',
    summary: 'Add a dive site',
    access: 'user',
    body: newSite,
    response: site,
    status: 201,
  }),
  get: route({
    method: 'get',
    path: '/sites/:id',
    summary: 'One dive site, with its latest conditions',
    access: 'anyone',
    params: idParams,
    response: siteDetail,
  }),
  update: route({
    method: 'patch',
    path: '/sites/:id',
    summary: 'Correct a dive site that you added. Its activities keep their meeting points',
    access: 'user',
    params: idParams,
    body: newSite.partial(),
    response: site,
  }),
  activities: route({
    ...listOfSite,
    path: '/sites/:id/activities',
    summary: "A site's upcoming activities, soonest first",
    response: pageOf(activityCard),
  }),
  conditions: route({
    ...listOfSite,
    path: '/sites/:id/conditions',
    summary: "A site's conditions log, newest first",
    response: pageOf(siteCondition),
  }),
  addCondition: route({
    ...addToSite,
    path: '/sites/:id/conditions',
    summary: 'Log the conditions at a site',
    body: newCondition,
    response: siteCondition,
  }),
  deleteCondition: route({
    ...deleteOwn,
    path: '/site-conditions/:id',
    summary: 'Delete an entry of your own from a conditions log',
  }),
  photos: route({
    ...listOfSite,
    path: '/sites/:id/photos',
    summary: "A site's photos, newest first",
    response: pageOf(sitePhoto),
  }),
  addPhoto: route({
    ...addToSite,
    path: '/sites/:id/photos',
    summary: 'Show an uploaded photo of your own on a site, to everyone',
    body: newSitePhoto,
    response: sitePhoto,
  }),
  deletePhoto: route({
    ...deleteOwn,
    path: '/site-photos/:id',
    summary: 'Delete a photo of your own from a site',
  }),
};
