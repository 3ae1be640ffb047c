import * as z from 'zod';
import { dayOut, instantOut, problem, text } from '../contract';

export const THEMES = ['light', 'dark', 'system'] as const;
export type Theme = (typeof THEMES)[number];

const BCRYPT_MAX_BYTES = 72;

function fitsBcrypt(value: string): boolean {
  const bytes = encodeURIComponent(value.replace(/[\ud800-\udfff]/gu, '\ufffd'));
  return bytes.replace(/%../g, '.').length <= BCRYPT_MAX_BYTES;
}

export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const password = z.string().min(8).refine(fitsBcrypt, problem('password_too_long'));
export const displayName = text(60, 1);
export const username = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((value) => value.replace(/^@/, ''))
  .min(2)
  .max(30)
  .refine((value) => /^[a-z0-9][a-z0-9._-]*$/.test(value), problem('username_characters'));

/** What anyone may see of a diver. */
export const person = z
  .object({
    id: z.string(),
    username: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
  })
  .meta({ id: 'Person' });
export type Person = z.output<typeof person>;

/** The signed-in diver's own record. It goes to nobody else. */
export const user = person
  .extend({
    email: z.string().nullable(),
    bio: z.string(),
    theme: z.enum(THEMES),
    homeName: z.string().nullable(),
    homeLat: z.number().nullable(),
    homeLon: z.number().nullable(),
    loggedDives: z.number().nullable(),
    lastDiveOn: dayOut.nullable(),
    languages: z.array(z.string()),
    interests: z.array(z.string()),
    homePublic: z.boolean(),
    loggedDivesPublic: z.boolean(),
    lastDivePublic: z.boolean(),
    languagesPublic: z.boolean(),
    interestsPublic: z.boolean(),
    findableNearHome: z.boolean(),
    showGoing: z.boolean(),
    createdAt: instantOut,
  })
  .meta({ id: 'User' });
export type User = z.output<typeof user>;

export const session = z.object({ token: z.string(), user }).meta({ id: 'Session' });
export type Session = z.output<typeof session>;

export const signUpInput = z.object({ email, password, username, displayName });
export type SignUpInput = z.output<typeof signUpInput>;

export const signInInput = z.object({
  email: text(254, 1).toLowerCase().describe('The e-mail address or the username'),
  password: z.string().min(1).refine(fitsBcrypt, problem('password_too_long')),
});
export type SignInInput = z.output<typeof signInInput>;
