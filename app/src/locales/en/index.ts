import accounts from './accounts.json';
import activities from './activities.json';
import common from './common.json';
import discover from './discover.json';
import discussions from './discussions.json';
import editor from './editor.json';
import files from './files.json';
import friends from './friends.json';
import gas from './gas.json';
import manage from './manage.json';
import map from './map.json';
import messages from './messages.json';
import moderation from './moderation.json';
import notifications from './notifications.json';
import organizations from './organizations.json';
import partners from './partners.json';
import places from './places.json';
import profile from './profile.json';
import registrations from './registrations.json';
import settings from './settings.json';
import sites from './sites.json';

export const en = {
  accounts,
  activities,
  common,
  discover,
  discussions,
  editor,
  files,
  friends,
  gas,
  manage,
  map,
  messages,
  moderation,
  notifications,
  organizations,
  partners,
  places,
  profile,
  registrations,
  settings,
  sites,
};
