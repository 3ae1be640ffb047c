import { activityInput, DAHAB } from '../activities';
import { PNG, upload } from '../files';
import { befriend } from '../friends';
import { FIXED_USER } from '../remote';
import { made } from '../replies';
import type { TestServer } from '../server';

export const ROLES = [
  'guest',
  'stranger',
  'pending',
  'waitlisted',
  'confirmed',
  'member',
  'editor',
  'removed',
  'owner',
] as const;
export type Role = (typeof ROLES)[number];

/** Values of the confirmed participant's that no reply may show to anyone else. */
export const PRIVATE = {
  email: 'private-address@example.com',
  homeLat: 51.234567,
  cardNumber: 'CARD-7731',
  serial: 'SERIAL-5519',
};

const idOf = async (reply: Parameters<typeof made>[0]): Promise<string> => (await made(reply)).id;

/**
 * A club whose full course was published by an editor who has since been removed. The confirmed
 * participant also has one of every personal record. `names` is what a row's `:name` stands for.
 */
export async function foundClub(server: TestServer) {
  async function join(username: string, values = {}) {
    const diver = await server.diver({ username, ...values });
    return { ...diver, photo: await upload(diver, PNG) };
  }
  const { email, homeLat, cardNumber, serial } = PRIVATE;
  const confirmed = await join('confirmed', { email, homeLat, homeLon: 0 });
  const [stranger, pending, waitlisted, member, editor, removed, owner, friend, invited, blocked] =
    await Promise.all(
      'stranger pending waitlisted member editor removed owner friend invited blocked'
        .split(' ')
        .map((username) => join(username)),
    );
  await idOf(server.guest.post('/auth/sign-up', FIXED_USER));

  const club = await idOf(owner.post('/organizations', { name: 'Reef Club' }));
  const emptyClub = await idOf(owner.post('/organizations', { name: 'Quiet Club' }));
  await idOf(member.post(`/organizations/${club}/members`));
  for (const { username } of [editor, removed, invited])
    await idOf(owner.post(`/organizations/${club}/invitations`, { username }));
  for (const diver of [editor, removed])
    await idOf(diver.post(`/organizations/${club}/invitations/accept`));
  await idOf(owner.post(`/organizations/${emptyClub}/invitations`, { username: 'stranger' }));

  const site = await idOf(confirmed.post('/sites', { name: 'Canyon', ...DAHAB }));
  const plan = activityInput(server, {
    orgId: club,
    siteId: site,
    regMode: 'approval',
    capacity: 3,
  });
  const course = await idOf(removed.post('/activities', plan));
  const draft = await idOf(removed.post('/activities', { ...plan, status: 'draft' }));
  const ownDive = await idOf(owner.post('/activities', activityInput(server)));

  const [medical, handout, cardFile] = [
    await upload(confirmed),
    await upload(editor),
    await upload(confirmed),
  ];
  const register = (diver, body = {}) =>
    idOf(diver.post(`/activities/${course}/registrations`, body));
  const seat = await register(confirmed, { documents: [{ kind: 'medical', fileId: medical }] });
  for (const id of [seat, await register(friend, { showGoing: true })])
    await idOf(removed.patch(`/registrations/${id}`, { status: 'confirmed' }));
  const application = await register(pending);
  await register(waitlisted);
  await idOf(owner.delete(`/organizations/${club}/members/${removed.id}`));

  await befriend(confirmed, friend);
  await idOf(confirmed.post(`/activities/${course}/pairs`, { username: 'friend' }));
  await idOf(friend.post('/messages', { to: confirmed.id, body: 'See you there' }));
  const mine = (path: string, body: object) => idOf(confirmed.post(path, body));
  const [startOn, endOn] = [9, 12].map((days) => server.inDays(days).slice(0, 10));

  const names: Record<string, string> = {
    ...{
      club,
      emptyClub,
      site,
      course,
      draft,
      ownDive,
      medical,
      handout,
      cardFile,
      seat,
      application,
    },
    ...{ startOn, endOn, startAt: plan.startAt, endAt: plan.endAt },
    kind: 'medical',
    unattachedPhoto: confirmed.photo,
    friendId: friend.id,
    memberId: member.id,
    editorId: editor.id,
    invitedId: invited.id,
    sitePhotoFile: await upload(confirmed, PNG),
    material: await idOf(
      editor.post(`/activities/${course}/materials`, { fileId: handout, title: 'Plan' }),
    ),
    clubPost: await idOf(member.post(`/organizations/${club}/posts`, { body: 'Pool night?' })),
    request: await idOf(invited.post('/friendships', { username: 'confirmed' })),
    invitation: await idOf(
      friend.post(`/activities/${ownDive}/invitations`, { username: 'confirmed' }),
    ),
    post: await mine(`/activities/${course}/posts`, { body: 'Is there nitrox?' }),
    card: await mine('/me/certifications', {
      ...{ agency: 'PADI', level: 'Open Water', public: true },
      ...{ number: cardNumber, cardFileId: cardFile },
    }),
    gear: await mine('/me/equipment', {
      name: 'Regulator',
      kind: 'regulator',
      serial,
      public: true,
    }),
    document: await mine('/me/documents', { kind: 'medical', fileId: medical, public: true }),
    trip: await mine('/me/trips', { ...DAHAB, startOn, endOn }),
    block: await mine('/blocks', { username: blocked.username }),
    condition: await mine(`/sites/${site}/conditions`, { note: 'Calm' }),
  };
  names.sitePhoto = await mine(`/sites/${site}/photos`, { fileId: names.sitePhotoFile });

  const guest = { ...server.guest, photo: stranger.photo, email: 'guest@example.com' };
  const cast = { guest, stranger, pending, waitlisted, confirmed, member, editor, removed, owner };
  return { cast, names };
}
export type Club = Awaited<ReturnType<typeof foundClub>>;
