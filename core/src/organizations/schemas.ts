import * as z from 'zod';
import { person, username } from '../accounts';
import { id, instantOut, latitude, longitude, text } from '../contract';

export const REPRESENTATIVE_ROLES = ['owner', 'editor'] as const;
export const ROLES = [...REPRESENTATIVE_ROLES, 'member'] as const;
export type Role = (typeof ROLES)[number];

/** Owners and editors publish and manage the organization's activities. */
export function isRepresentative(role: Role | null | undefined): boolean {
  return role === 'owner' || role === 'editor';
}

export const organizationChanges = z
  .object({
    name: text(80, 1),
    description: text(4000),
    logoFileId: id.nullable().describe('A photo of mine, which becomes public'),
    place: z.object({ name: text(200, 1), lat: latitude, lon: longitude }).nullable(),
  })
  .partial();
export type OrganizationChanges = z.output<typeof organizationChanges>;

export const newOrganization = organizationChanges.required({ name: true });
export type NewOrganization = z.output<typeof newOrganization>;

export const organizationCard = z
  .object({
    id: z.string(),
    name: z.string(),
    logoUrl: z.string().nullable(),
    placeName: z.string().nullable(),
    /** Representatives included. */
    memberCount: z.number(),
    /** The viewer's own role, and the one that they are invited to take. */
    role: z.enum(ROLES).nullable(),
    invitedAs: z.enum(REPRESENTATIVE_ROLES).nullable(),
  })
  .meta({ id: 'OrganizationCard' });
export type OrganizationCard = z.output<typeof organizationCard>;

export const organization = organizationCard
  .extend({ description: z.string(), lat: z.number().nullable(), lon: z.number().nullable() })
  .meta({ id: 'Organization' });
export type Organization = z.output<typeof organization>;

/** A diver with the role that they hold, or are invited to. */
export const member = person
  .extend({ role: z.enum(ROLES), createdAt: instantOut })
  .meta({ id: 'OrgMember' });
export type Member = z.output<typeof member>;

export const newInvitation = z.object({
  username,
  role: z.enum(REPRESENTATIVE_ROLES).default('editor'),
});
export type NewInvitation = z.output<typeof newInvitation>;
