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
const password = z.string().min(8).refine(fitsBcrypt, problem('password_too_long'));
export const displayName = text(60, 1);
export const username = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((value) => value.replace(/^@/, ''))
  .min(2)
  .max(30)
  .refine((value) => /^[a-z0-9][a-z0-9._-]*$/.test(value), problem('username_characters'));

export const byUsername = z.object({ username });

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

export const privacySwitches = {
  homePublic: z.boolean(),
  loggedDivesPublic: z.boolean(),
  lastDivePublic: z.boolean(),
  languagesPublic: z.boolean(),
  interestsPublic: z.boolean(),
  findableNearHome: z.boolean(),
};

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
    ...privacySwitches,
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

export const LINK_MINUTES = 15;
/** The screen that an e-mail link opens, and the one that an OAuth issuer returns to. */
export const LINK_PATH = '/sign-in';
export const OAUTH_PATH = '/oauth';

export const signInMethods = z.object({
  emailLink: z.enum(['mail', 'console']).nullable().describe('Where a link goes, if it is offered'),
  oauthName: z.string().nullable().describe("The issuer's name, if OAuth is offered"),
});
export type SignInMethods = z.output<typeof signInMethods>;

export const oauthClient = z.object({ authorizationEndpoint: z.string(), clientId: z.string() });
export type OAuthClient = z.output<typeof oauthClient>;

/** What decides which account a link or an OAuth sign-in leads to. */
const proofAnswers = z
  .object({
    ask: z
      .boolean()
      .describe(
        'In place of starting an account with no `username`, refuse with 409 `address_unproven` or `account_needed`, and keep the code good',
      ),
    password: signInInput.shape.password.describe(
      'Joins the account that gave this address and never confirmed it',
    ),
    username,
    displayName,
  })
  .partial();
export type ProofAnswers = z.output<typeof proofAnswers>;

export const linkCode = text(2000, 1)
  // A mail program may wrap a long link.
  .overwrite((pasted) => pasted.replace(/\s/g, ''))
  .overwrite((pasted) => /[?&]code=([\w-]+)/.exec(pasted)?.[1] ?? pasted)
  .describe('The code, or the whole link');

export const emailLinkInput = proofAnswers
  .extend({ email: email.optional(), code: linkCode.optional() })
  .refine((given) => given.email ?? given.code, problem('required', { field: 'email' }));
export const linkSent = z.object({ expiresInMinutes: z.number() });

export const oauthInput = proofAnswers.extend({
  code: text(4000, 1),
  codeVerifier: text(128, 43),
  redirectUri: z.url().max(500),
});
export type OAuthInput = z.output<typeof oauthInput>;

export const accountStatus = z.object({
  email: z.string().nullable(),
  emailVerified: z.boolean(),
  hasPassword: z.boolean(),
  needsCurrentPassword: z.boolean(),
});
export type AccountStatus = z.output<typeof accountStatus>;

export const passwordChange = z.object({
  currentPassword: z.string().refine(fitsBcrypt, problem('password_too_long')).default(''),
  password,
});
export type PasswordChange = z.output<typeof passwordChange>;

export const addressChange = passwordChange.omit({ password: true }).extend({ email });
export type AddressChange = z.output<typeof addressChange>;
