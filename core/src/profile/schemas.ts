import * as z from 'zod';
import { displayName, privacySwitches, THEMES } from '../accounts';
import { day, dayOut, id, latitude, longitude, problem, text } from '../contract';
import { DOCUMENT_KINDS, EQUIPMENT_KINDS, INTERESTS, RANKS, SPOKEN_LANGUAGES } from './kinds';

/** Of each of certifications, equipment and documents. One page holds them all. */
export const MAX_PROFILE_ITEMS = 100;

const distinct = <Value>(values: Value[]): Value[] => [...new Set(values)];

export const profileFields = z.object({
  displayName,
  bio: text(1000),
  avatarFileId: id.nullable(),
  theme: z.enum(THEMES),
  homeName: text(200).nullable(),
  homeLat: latitude.nullable(),
  homeLon: longitude.nullable(),
  loggedDives: z.int().min(0).max(50_000).nullable(),
  lastDiveOn: day.nullable(),
  languages: z.array(z.enum(SPOKEN_LANGUAGES)).max(50).overwrite(distinct),
  interests: z.array(z.enum(INTERESTS)).max(50).overwrite(distinct),
  ...privacySwitches,
});

export const profileChanges = profileFields
  .partial()
  .refine(
    ({ homeLat, homeLon }) => typeof homeLat === typeof homeLon,
    problem('home_needs_both_coordinates', { field: 'homeLon' }),
  );
export type ProfileChanges = z.output<typeof profileChanges>;

export const certificationInput = z.object({
  agency: text(60, 1),
  level: text(100, 1),
  rank: z.literal(RANKS).nullish().describe('Counts only for a level that is not listed'),
  number: text(60).optional(),
  issuedOn: day.nullish(),
  cardFileId: id.nullish(),
  public: z.boolean().optional(),
});
export type CertificationInput = z.output<typeof certificationInput>;

export const certification = z
  .object({
    id: z.string(),
    userId: z.string(),
    agency: z.string(),
    level: z.string(),
    rank: z.literal(RANKS).nullable(),
    number: z.string(),
    issuedOn: dayOut.nullable(),
    cardFileId: z.string().nullable(),
    public: z.boolean(),
  })
  .meta({ id: 'Certification' });
export type Certification = z.output<typeof certification>;

export const equipmentInput = z.object({
  name: text(100, 1),
  kind: z.enum(EQUIPMENT_KINDS),
  serial: text(60).nullish(),
  lastServiceOn: day.nullish(),
  serviceIntervalMonths: z.int().min(1).max(120).nullish(),
  public: z.boolean().optional(),
});
export type EquipmentInput = z.output<typeof equipmentInput>;

export const equipmentItem = z
  .object({
    id: z.string(),
    userId: z.string(),
    name: z.string(),
    kind: z.enum(EQUIPMENT_KINDS),
    serial: z.string().nullable(),
    lastServiceOn: dayOut.nullable(),
    serviceIntervalMonths: z.number().nullable(),
    nextServiceOn: dayOut.nullable(),
    public: z.boolean(),
  })
  .meta({ id: 'Equipment' });
export type EquipmentItem = z.output<typeof equipmentItem>;

export const documentInput = z.object({
  kind: z.enum(DOCUMENT_KINDS),
  fileId: id,
  expiresOn: day.nullish(),
  public: z.boolean().optional(),
});
export type DocumentInput = z.output<typeof documentInput>;

export const profileDocument = z
  .object({
    id: z.string(),
    ownerId: z.string(),
    kind: z.enum(DOCUMENT_KINDS),
    fileId: z.string(),
    mime: z.string(),
    expiresOn: dayOut.nullable(),
    public: z.boolean(),
  })
  .meta({ id: 'Document' });
export type ProfileDocument = z.output<typeof profileDocument>;
