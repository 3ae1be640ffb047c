import sharp from 'sharp';
import { upload } from '../api/test/files';
import { befriend } from '../api/test/friends';
import { inDays, type RemoteDiver } from '../api/test/remote';

const PLACE = { placeName: 'Santa Cruz de La Palma, Canary Islands', lat: 28.68, lon: -17.76 };
const NAMES = [
  'Maximiliana Featherstonehaugh-Cholmondeley',
  'María de los Ángeles Fernández de Córdoba',
  'Kai',
  'Noor Abdel-Rahman',
  'Lee',
  'Tomás',
];
const day = (days: number) => inDays(days).slice(0, 10);

async function fillProfile(diver: RemoteDiver) {
  await diver.patch('/me', {
    bio: 'Slow dives, macro photos and early starts.',
    loggedDives: 64,
    loggedDivesPublic: true,
    interests: ['wreck', 'macro'],
    interestsPublic: true,
  });
  const fileId = await upload(diver);
  const post = (path: string, body: object) => diver.post(path, { ...body, public: true });
  return {
    fileId,
    card: await post('/me/certifications', { agency: 'PADI', level: 'Advanced Open Water Diver' }),
    document: await post('/me/documents', { kind: 'medical', fileId, expiresOn: day(25) }),
    equipment: await post('/me/equipment', {
      name: 'Travel regulator',
      kind: 'regulator',
      lastServiceOn: day(-400),
      serviceIntervalMonths: 12,
    }),
    trip: await diver.post('/me/trips', { ...PLACE, startOn: day(8), endOn: day(15) }),
  };
}

async function addSite(diver: RemoteDiver) {
  const site = await diver.post('/sites', { ...PLACE, name: 'Las Cruces de Malpique' });
  const conditions = { observedOn: day(-2), visibilityM: 25, waterTempC: 22, note: 'Calm.' };
  await diver.post(`/sites/${site.id}/conditions`, conditions);
  const create = { width: 120, height: 90, channels: 3, background: 'teal' } as const;
  const fileId = await upload(diver, await sharp({ create }).png().toBuffer());
  await diver.post(`/sites/${site.id}/photos`, { fileId, caption: 'The crosses' });
  return site;
}

/** Gives `me` something to show on every screen, under names as long as people really have. */
export async function populate(newDiver: (name: string) => Promise<RemoteDiver>) {
  const [me, friend, asker, organizer, invited, blocked] = await Promise.all(NAMES.map(newDiver));
  const [mine, site] = await Promise.all([fillProfile(me), addSite(me), fillProfile(friend)]);
  // The overdue equipment's banner would come at any moment, and cover a header's buttons.
  await me.patch('/me/notification-prefs', { serviceReminders: false });
  await befriend(me, friend);
  await asker.post('/friendships', { username: me.username });
  await me.post('/blocks', { username: blocked.username });

  const club = await me.post('/organizations', {
    name: 'Unterwassersportgemeinschaft Friedrichshafen',
    description: 'Weekend boats and reef clean-ups.',
  });
  const clubPath = `/organizations/${club.id}`;
  for (const { username } of [friend, invited])
    await me.post(`${clubPath}/invitations`, { username });
  await friend.post(`${clubPath}/invitations/accept`);

  const details = {
    ...PLACE,
    siteId: site.id,
    description: 'Two guided dives with lunch between them. Bring a torch.',
    priceText: '€185 with tanks, weights and lunch',
    plannedDepthM: 30,
    minDives: 20,
    requiredDocKinds: ['medical'],
  };
  const course = await me.publish({
    ...details,
    type: 'course',
    title: 'Rescue Diver and Emergency First Response weekend',
    orgId: club.id,
    regMode: 'approval',
    capacity: 2,
  });
  const booked = await organizer.publish({ ...details, title: 'Wreck and wall, two tanks' });
  const open = await organizer.publish({ ...details, minCertRank: 4, type: 'event' });
  for (const [diver, { id }] of [
    [friend, course],
    [asker, course],
    [invited, course],
    [friend, booked],
    [me, booked],
  ]) {
    const documents = [{ kind: 'medical', fileId: await upload(diver) }];
    const registration = { documents, note: 'I need fins, size 42.', showGoing: true };
    await diver.post(`/activities/${id}/registrations`, registration);
  }

  const coursePath = `/activities/${course.id}`;
  const manual = { title: 'Course manual', fileId: await upload(me) };
  const material = await me.post(`${coursePath}/materials`, manual);
  for (const path of [coursePath, clubPath]) {
    const question = await me.post(`${path}/posts`, { body: 'Who needs a cylinder?' });
    await friend.post(`${path}/posts`, { body: 'I do, a 12 L.', parentId: question.id });
  }
  await me.post('/messages', { to: friend.id, body: 'Shall we pick a first dive?' });
  await friend.post('/messages', { to: me.id, body: 'How about this one?', activityId: open.id });
  return { me, friend, club, course, booked, open, site, material, ...mine };
}

export type Content = Awaited<ReturnType<typeof populate>>;
