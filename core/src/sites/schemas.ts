import * as z from 'zod';
import { person } from '../accounts';
import { day, dayOut, id, instantOut, latitude, longitude, problem, text } from '../contract';

export const CURRENTS = ['none', 'weak', 'moderate', 'strong'] as const;

export const MAX_SITE_NAME = 200;
export const MAX_SITE_DEPTH_M = 500;
/** A site of a like name within this distance may be the same one. */
export const NAMESAKE_KM = 5;

export const newSite = z.object({
  name: text(MAX_SITE_NAME, 1),
  lat: latitude,
  lon: longitude,
  maxDepthM: z.number().min(0.5).max(MAX_SITE_DEPTH_M).nullish(),
});
export type NewSite = z.output<typeof newSite>;

/** With no `observedOn`, it is today at the site. What is left out is shown as not noted. */
export const newCondition = z
  .object({
    observedOn: day.optional(),
    visibilityM: z.number().min(0).max(150).nullish(),
    waterTempC: z.number().min(-3).max(45).nullish(),
    current: z.enum(CURRENTS).nullish(),
    note: text(2000).default(''),
  })
  .refine(
    ({ visibilityM, waterTempC, current, note }) =>
      note !== '' || (visibilityM ?? waterTempC ?? current ?? null) !== null,
    problem('nothing_observed', { field: 'note' }),
  );
export type NewCondition = z.output<typeof newCondition>;

export const newSitePhoto = z.object({ fileId: id, caption: text(300).nullish() });
export type NewSitePhoto = z.output<typeof newSitePhoto>;

const readings = z.object({
  observedOn: dayOut,
  visibilityM: z.number().nullable(),
  waterTempC: z.number().nullable(),
  current: z.enum(CURRENTS).nullable(),
});
export type Readings = z.output<typeof readings>;

const contribution = {
  id: z.string(),
  siteId: z.string(),
  createdAt: instantOut,
  userId: z.string().nullable(),
  /** Null once the account is deleted. */
  author: person.nullable(),
};

export const siteCondition = readings
  .extend({ ...contribution, note: z.string() })
  .meta({ id: 'SiteCondition' });
export type SiteCondition = z.output<typeof siteCondition>;

export const sitePhoto = z
  .object({ ...contribution, fileId: z.string(), caption: z.string().nullable() })
  .meta({ id: 'SitePhoto' });
export type SitePhoto = z.output<typeof sitePhoto>;

export const site = z
  .object({
    id: z.string(),
    name: z.string(),
    lat: z.number(),
    lon: z.number(),
    maxDepthM: z.number().nullable(),
    /** Where an imported site comes from. Show it with the site. */
    credit: z.string().nullable(),
    createdBy: z.string().nullable(),
  })
  .meta({ id: 'DiveSite' });
export type Site = z.output<typeof site>;

export const siteDetail = site.extend({
  /** The nearest town, such as "Dahab, Egypt". */
  near: z.string().nullable(),
  /** The newest entry of the log that holds a reading. */
  latest: readings.nullable(),
});
export type SiteDetail = z.output<typeof siteDetail>;
