import { DAHAB } from '../activities';
import { fileForm, PNG } from '../files';
import { FIXED_USER, PASSWORD } from '../remote';
import { ROLES, type Role } from './club';

/**
 * A valid call, who may make it, and its body. A guest who may not gets 401, and a diver 403.
 * `:name` is a record of the club, `:myPhoto` and `:myEmail` are the caller's own,
 * and any other name stands for itself.
 */
export type Row = [call: string, access: Role[] | Exception, body?: object];

/** Whoever is not allowed gets this status instead. */
interface Exception {
  allowed: Role[];
  others: number;
  guest?: number;
}

const ANYONE = [...ROLES];
const DIVERS = ANYONE.filter((role) => role !== 'guest');
const OWNER: Role[] = ['owner'];
const ORGANIZERS: Role[] = ['editor', 'owner'];
const MEMBERS: Role[] = ['member', ...ORGANIZERS];
const CONFIRMED: Role[] = ['confirmed'];
/** To the others it does not exist. */
const secret = (allowed: Role[], guest = 401): Exception => ({ allowed, others: 404, guest });
const OWN = secret(CONFIRMED);
/** A public server with neither mail nor an issuer offers these to nobody. */
const NOT_OFFERED: Exception = { allowed: [], others: 403, guest: 403 };
/** A sole owner first hands the organization over. */
const NOT_SOLE_OWNER: Exception = {
  allowed: DIVERS.filter((role) => role !== 'owner'),
  others: 409,
};

const dive = {
  type: 'dive',
  title: 'Canyon',
  startAt: ':startAt',
  endAt: ':endAt',
  capacity: 4,
  ...DAHAB,
};
const trip = { ...DAHAB, startOn: ':startOn', endOn: ':endOn' };
const near = 'near=28,34&radiusKm=500&bounds=30,20,40,30';
const newcomer = {
  email: 'new@example.com',
  password: PASSWORD,
  username: 'new',
  displayName: 'New',
};

// One row a line, as a table.
// prettier-ignore
export const TABLE: Row[] = [
  ['GET /health', ANYONE],
  ['POST /auth/sign-up', ANYONE, newcomer],
  ['POST /auth/password', ANYONE, { email: FIXED_USER.email, password: PASSWORD }],
  ['POST /auth/sign-out', DIVERS],
  ['POST /auth/sign-out-everywhere', DIVERS],
  ['GET /auth/methods', ANYONE],
  ['POST /auth/email-link', NOT_OFFERED, { email: ':myEmail' }],
  ['GET /auth/oauth', NOT_OFFERED],
  ['POST /auth/oauth', NOT_OFFERED, { code: 'code', codeVerifier: 'v'.repeat(43), redirectUri: 'https://dive.example.org/oauth' }],
  ['GET /me', DIVERS],
  ['GET /me/account', DIVERS],
  ['PUT /me/password', DIVERS, { password: PASSWORD }],
  ['PUT /me/email', DIVERS, { email: 'another@example.com' }],
  ['DELETE /me', NOT_SOLE_OWNER],
  ['PATCH /me', DIVERS, { homeLat: 1, homeLon: 1, avatarFileId: ':myPhoto' }],

  ['GET /geocode?q=dahab', ANYONE],
  ['GET /geocode/reverse?lat=28&lon=34', ANYONE],
  ['GET /basemap', ANYONE],
  ['GET /basemap/shapes/:0/:0/:0', ANYONE],
  ['GET /basemap/towns/:0/:0/:0', ANYONE],
  ['GET /search?q=canyon', ANYONE],
  ['GET /activities?near=28,34&sort=nearest', ANYONE],
  ['GET /activities?friendsGoing=true', DIVERS],
  [`GET /activities/count?${near}`, ANYONE],
  [`GET /activities/map?${near}`, ANYONE],
  ['GET /activities/extent', ANYONE],

  ['POST /activities', DIVERS, { ...dive, status: 'published' }],
  ['POST /activities', ORGANIZERS, { ...dive, orgId: ':club' }],
  ['GET /activities/:course', ANYONE],
  ['GET /activities/:draft', secret(ORGANIZERS, 404)],
  ['GET /activities/:course/organizer', ANYONE],
  ['GET /activities/:draft/organizer', secret(ORGANIZERS, 404)],
  ['GET /activities/:course/calendar.ics', ANYONE],
  ['GET /activities/:draft/calendar.ics', secret(ORGANIZERS, 404)],
  ['PATCH /activities/:course', ORGANIZERS, { title: 'Renamed' }],
  ['PATCH /activities/:course', OWNER, { orgId: null }],
  ['PATCH /activities/:ownDive', OWNER, { status: 'cancelled' }],
  ['PATCH /activities/:draft', secret(ORGANIZERS), { status: 'published' }],
  ['DELETE /activities/:draft', secret(ORGANIZERS)],
  ['GET /me/activities', DIVERS],

  ['POST /activities/:course/registrations', DIVERS, { documents: [{ kind: 'medical', fileId: ':myPhoto' }] }],
  ['POST /activities/:ownDive/registrations', CONFIRMED, { documents: [{ kind: 'medical', fileId: ':medical' }] }],
  ['POST /activities/:draft/registrations', secret([])],
  ['GET /activities/:course/registrations', ORGANIZERS],
  ['GET /activities/:ownDive/registrations', OWNER],
  ['GET /activities/:course/participants.csv', ORGANIZERS],
  ['GET /registrations/:seat', [...CONFIRMED, ...ORGANIZERS]],
  ['PATCH /registrations/:seat', CONFIRMED, { note: 'Vegetarian' }],
  ['PATCH /registrations/:seat', CONFIRMED, { status: 'cancelled' }],
  ['PATCH /registrations/:seat', ORGANIZERS, { status: 'rejected' }],
  ['PATCH /registrations/:application', ORGANIZERS, { status: 'confirmed' }],
  ['PATCH /registrations/:seat/documents/:kind', ORGANIZERS, { fileId: ':medical', verified: true }],
  ['GET /activities/:course/materials', [...CONFIRMED, ...ORGANIZERS]],
  ['POST /activities/:course/materials', ORGANIZERS, { fileId: ':myPhoto', title: 'Map' }],
  ['DELETE /materials/:material', ORGANIZERS],

  ['POST /files', DIVERS, fileForm(PNG)],
  ['GET /files/:medical', [...CONFIRMED, ...ORGANIZERS]],
  ['GET /files/:handout', [...CONFIRMED, ...ORGANIZERS]],
  ['GET /files/:cardFile', CONFIRMED],
  ['GET /files/:sitePhotoFile', ANYONE],
  ['GET /files/:medical/info', [...CONFIRMED, ...ORGANIZERS]],
  ['GET /files/:sitePhotoFile/thumbnail', ANYONE],
  ['GET /files/:unattachedPhoto/thumbnail', CONFIRMED],

  ['GET /activities/:course/posts', DIVERS],
  ['GET /activities/:draft/posts', secret(ORGANIZERS)],
  ['POST /activities/:course/posts', DIVERS, { body: 'Yes', parentId: ':post' }],
  ['DELETE /posts/:post', [...CONFIRMED, ...ORGANIZERS]],
  ['GET /organizations/:club/posts', MEMBERS],
  ['POST /organizations/:club/posts', MEMBERS, { body: 'Yes', parentId: ':clubPost' }],
  ['DELETE /posts/:clubPost', MEMBERS],

  ['POST /organizations', DIVERS, { name: 'New Club', place: { name: 'Dahab', lat: 28, lon: 34 } }],
  ['GET /organizations?q=club', ANYONE],
  ['GET /me/organizations', DIVERS],
  ['GET /organizations/:club', ANYONE],
  ['PATCH /organizations/:club', OWNER, { logoFileId: ':myPhoto' }],
  ['DELETE /organizations/:emptyClub', OWNER],
  ['GET /organizations/:club/activities', ANYONE],
  ['GET /organizations/:club/representatives', ANYONE],
  ['GET /organizations/:club/members', MEMBERS],
  ['POST /organizations/:club/members', DIVERS],
  ['PATCH /organizations/:club/members/:editorId', OWNER, { role: 'owner' }],
  ['DELETE /organizations/:club/members/:memberId', ['member', 'owner']],
  ['GET /organizations/:club/invitations', OWNER],
  ['POST /organizations/:club/invitations', OWNER, { username: 'friend' }],
  ['POST /organizations/:emptyClub/invitations/accept', secret(['stranger'])],
  ['DELETE /organizations/:club/invitations/:invitedId', OWNER],

  ['GET /users?q=confirmed', ANYONE],
  ['GET /users/:confirmed', ANYONE],
  ['GET /users/:confirmed/organizing', ANYONE],
  ['GET /users/:confirmed/mutual-friends', DIVERS],
  ['GET /users/:friend/going', DIVERS],
  ['GET /friendships', DIVERS],
  ['GET /friendships/counts', DIVERS],
  ['GET /friendships/suggestions', DIVERS],
  ['GET /friendships/activities', DIVERS],
  ['POST /friendships', DIVERS, { username: 'invited' }],
  ['PATCH /friendships/:request', OWN, { status: 'accepted' }],
  ['DELETE /friendships/:request', OWN],
  ['GET /blocks', DIVERS],
  ['POST /blocks', DIVERS, { username: 'friend' }],
  ['DELETE /blocks/:block', OWN],
  ['POST /reports', DIVERS, { targetType: 'activity', targetId: ':course', reason: 'spam' }],
  ['POST /reports', secret([]), { targetType: 'activity', targetId: ':draft', reason: 'spam' }],

  ['GET /me/trips', DIVERS],
  ['POST /me/trips', DIVERS, trip],
  ['PUT /me/trips/:trip', OWN, trip],
  ['DELETE /me/trips/:trip', OWN],
  ['GET /partners?tripId=:trip', OWN],
  ['GET /activities/:course/friends', DIVERS],
  ['POST /activities/:ownDive/invitations', CONFIRMED, { username: 'friend' }],
  ['GET /invitations', DIVERS],
  ['GET /invitations/sent', DIVERS],
  ['DELETE /invitations/:invitation', OWN],
  ['GET /activities/:course/buddy', CONFIRMED],
  ['PATCH /activities/:course/buddy', CONFIRMED, { needsBuddy: true }],
  ['GET /activities/:course/buddy-candidates', CONFIRMED],
  ['POST /activities/:course/pairs', CONFIRMED, { username: 'friend' }],
  ['DELETE /activities/:course/pairs/:friend', CONFIRMED],

  ['GET /conversations', DIVERS],
  ['GET /conversations/:friend', DIVERS],
  ['GET /messages?with=:friendId', DIVERS],
  ['GET /messages/unread', DIVERS],
  ['POST /messages', DIVERS, { to: ':friendId', body: 'Hello' }],
  ['GET /notifications', DIVERS],
  ['GET /notifications/unread', DIVERS],
  ['POST /notifications/read', DIVERS, {}],
  ['GET /me/notification-prefs', DIVERS],
  ['PATCH /me/notification-prefs', DIVERS, { messages: false }],
  ['PUT /me/device-tokens', DIVERS, { token: 'device', platform: 'ios' }],
  ['DELETE /me/device-tokens/:device', DIVERS],

  ['GET /me/certifications', DIVERS],
  ['POST /me/certifications', DIVERS, { agency: 'SSI', level: 'Open Water' }],
  ['PATCH /me/certifications/:card', OWN, { public: false }],
  ['DELETE /me/certifications/:card', OWN],
  ['GET /me/equipment', DIVERS],
  ['POST /me/equipment', DIVERS, { name: 'Wing', kind: 'bcd', lastServiceOn: '2020-01-31', serviceIntervalMonths: 1 }],
  ['PATCH /me/equipment/:gear', OWN, { public: false }],
  ['DELETE /me/equipment/:gear', OWN],
  ['GET /me/documents', DIVERS],
  ['POST /me/documents', DIVERS, { kind: 'logbook', fileId: ':myPhoto' }],
  ['POST /me/documents', CONFIRMED, { kind: 'medical', fileId: ':medical' }],
  ['PATCH /me/documents/:document', OWN, { public: false }],
  ['DELETE /me/documents/:document', OWN],

  ['GET /sites', ANYONE],
  ['GET /sites/namesakes?name=canyon&lat=28.5&lon=34.5', ANYONE],
  ['POST /sites', DIVERS, { name: 'Blue Hole', lat: 28.57, lon: 34.54 }],
  ['GET /sites/:site', ANYONE],
  ['PATCH /sites/:site', CONFIRMED, { name: 'The Canyon' }],
  ['GET /sites/:site/activities', ANYONE],
  ['GET /sites/:site/conditions', ANYONE],
  ['POST /sites/:site/conditions', DIVERS, { note: 'Choppy' }],
  ['DELETE /site-conditions/:condition', CONFIRMED],
  ['GET /sites/:site/photos', ANYONE],
  ['POST /sites/:site/photos', DIVERS, { fileId: ':myPhoto' }],
  ['DELETE /site-photos/:sitePhoto', CONFIRMED],
];

export function expectedOf([, access]: Row): Record<Role, number | 'allowed'> {
  const {
    allowed,
    others,
    guest = 401,
  } = Array.isArray(access) ? { allowed: access, others: 403 } : access;
  const outcome = (role: Role) =>
    allowed.includes(role) ? 'allowed' : role === 'guest' ? guest : others;
  return Object.fromEntries(ROLES.map((role) => [role, outcome(role)])) as ReturnType<
    typeof expectedOf
  >;
}
