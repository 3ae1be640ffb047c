import { accountsFeature } from './accounts';
import { activitiesFeature } from './activities';
import { basemapFeature } from './basemap';
import { discoverFeature } from './discover';
import { discussionsFeature } from './discussions';
import { filesFeature } from './files';
import { friendsFeature } from './friends';
import { manageFeature } from './manage';
import { messagesFeature } from './messages';
import { moderationFeature } from './moderation';
import { notificationsFeature } from './notifications';
import { organizationsFeature } from './organizations';
import { partnersFeature } from './partners';
import { placesFeature } from './places';
import { profileFeature } from './profile';
import { registrationsFeature } from './registrations';
import { sitesFeature } from './sites';
import type { Context, Feature } from './platform/context';
import type { Events } from './platform/events';
import { health } from './platform/health';

export const FEATURES: ((context: Context, events: Events) => Feature)[] = [
  health,
  accountsFeature,
  activitiesFeature,
  basemapFeature,
  discoverFeature,
  discussionsFeature,
  filesFeature,
  friendsFeature,
  manageFeature,
  messagesFeature,
  moderationFeature,
  notificationsFeature,
  organizationsFeature,
  partnersFeature,
  placesFeature,
  profileFeature,
  registrationsFeature,
  sitesFeature,
];
