import common from './common.json';
import accounts from './accounts.json';
import activities from './activities.json';
import discover from './discover.json';
import discussions from './discussions.json';
import files from './files.json';
import friends from './friends.json';
import gas from './gas.json';
import manage from './manage.json';
import messages from './messages.json';
import moderation from './moderation.json';
import notifications from './notifications.json';
import organizations from './organizations.json';
import partners from './partners.json';
import places from './places.json';
import profile from './profile.json';
import registrations from './registrations.json';
import sites from './sites.json';

export const en = {
  ...common,
  ...accounts,
  ...activities,
  ...discover,
  ...discussions,
  ...files,
  ...friends,
  ...gas,
  ...manage,
  ...messages,
  ...moderation,
  ...notifications,
  ...organizations,
  ...partners,
  ...places,
  ...profile,
  ...registrations,
  ...sites,
};
