import type { Page } from '@playwright/test';
import { button, expect, shown } from './fixtures';
import type { Content } from './populate';

/**
 * An address, then a text that shows once the screen has loaded. Each further name is a button, tab
 * or chip to press, which opens a sheet or another part of the screen.
 */
export type Visit = [address: string, loaded: string | RegExp, ...presses: (string | RegExp)[]];

/** Each route file under app/app, without its group, and how to see it. */
// One visit a line, as a table.
// prettier-ignore
export function screensOf(content: Content): Record<string, Visit[]> {
  const { friend, club, course, booked, open, site, material } = content;
  const [mine, ours] = [`/activity/${course.id}`, `/organization/${club.id}`];
  return {
    'index': [
      ['/?q=wall', booked.title, 'Filters', 'Close', 'Dates', 'Close', 'Show map', 'Show list'],
    ],
    'activity/new': [['/activity/new', 'Publish as', /^Meeting point/]],
    'activity/[id]/index': [
      [`/activity/${booked.id}`, 'Your registration', `${friend.displayName} is going`, 'Close', 'Invite a partner', 'Close', 'Cancel my spot'],
      [`/activity/${open.id}`, 'Can I join?', 'Send to a buddy', 'Close', 'Report this activity'],
    ],
    'activity/[id]/register': [[`/activity/${open.id}/register`, 'You cannot register yet']],
    'activity/[id]/edit': [[`${mine}/edit`, 'Publish as', 'Cancel activity']],
    'activity/[id]/manage': [[`${mine}/manage`, friend.displayName, 'Documents', 'Materials', 'List']],
    'activity/[id]/discussion': [[`${mine}/discussion`, 'Who needs a cylinder?', /^Reply: Mar/]],
    'activity/[id]/material/new': [[`${mine}/material/new`, 'Choose PDF', 'Save']],
    'activity/[id]/material/[materialId]': [[`${mine}/material/${material.id}`, material.title]],
    'my-activities': [['/my-activities', booked.title]],
    'site/new': [['/site/new', 'Position']],
    'site/[id]/index': [[`/site/${site.id}`, 'Calm.', 'The crosses']],
    'site/[id]/edit': [[`/site/${site.id}/edit`, 'Position']],
    'site/[id]/add-conditions': [[`/site/${site.id}/add-conditions`, 'Water (°C)']],
    'site/[id]/add-photo': [[`/site/${site.id}/add-photo`, 'Caption']],

    'calculators': [['/calculators', 'Rock bottom']],
    'calculators/best-mix': [['/calculators/best-mix?depth=70', 'Guidance only']],
    'calculators/gas-check': [['/calculators/gas-check', 'Helium (%)']],
    'calculators/rock-bottom': [['/calculators/rock-bottom?depth=30', 'Guidance only']],

    'messages': [['/messages', 'How about this one?', 'New message']],
    'chat/[username]': [[`/chat/${friend.username}`, 'Shall we pick a first dive?']],
    'notifications': [['/notifications', course.title]],

    'community': [['/community', 'Your friends are going', 'Find a partner', 'Organizations', 'My link and code']],
    'friends': [['/friends', friend.displayName]],
    'diver/[username]': [[`/diver/${friend.username}`, 'Travel regulator', 'More options', 'Close', 'Invite to a dive']],
    'trip/[id]': [[`/trip/${content.trip.id}`, 'First day']],
    'organization/new': [['/organization/new', 'Based in']],
    'organization/[id]/index': [[ours, course.title]],
    'organization/[id]/admin': [[`${ours}/admin`, 'no answer yet', /^Change role/, /Remove from the team/]],
    'organization/[id]/edit': [[`${ours}/edit`, 'Based in']],
    'organization/[id]/members': [[`${ours}/members`, friend.displayName]],
    'organization/[id]/discussion': [[`${ours}/discussion`, 'Who needs a cylinder?']],

    'profile': [['/profile', 'Travel regulator']],
    'edit-profile': [['/edit-profile', 'Profile photo']],
    'certification/[id]': [[`/certification/${content.card.id}`, 'Card photo']],
    'document/[id]': [[`/document/${content.document.id}`, 'Expires on']],
    'equipment/[id]': [[`/equipment/${content.equipment.id}`, 'Last service']],
    'file/[id]': [[`/file/${content.fileId}`, 'file.pdf']],
    'settings/index': [['/settings', 'Español']],
    'settings/about': [['/settings/about', 'OpenStreetMap']],
    'settings/blocked': [['/settings/blocked', 'Unblock']],
    'settings/notifications': [['/settings/notifications', 'Activity changes']],
    'sign-in': [['/sign-in?code=unused', 'Continue']],
    'oauth': [['/oauth', 'Sign in']],
    '+not-found': [['/nowhere', 'Not found']],
    'settings/account': [['/settings/account', 'Current password']],
  };
}

/** What only a guest sees. */
export const GUEST_VISITS: Visit[] = [['/profile', 'Sign in', 'Sign in', 'Create account']];

async function settle(page: Page) {
  await page.evaluate(() => new Promise((done) => requestAnimationFrame(() => setTimeout(done))));
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

/** Goes there inside the open app, which is quicker than a page load, and calls `look` at each stop. */
export async function visit(page: Page, steps: Visit, look: (stop: string) => Promise<void>) {
  const [address, loaded, ...presses] = steps;
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);
  await expect(shown(page, loaded).first(), address).toBeVisible();
  await settle(page);
  await look(address);

  for (const name of presses) {
    const named = (role: 'tab' | 'radio') => page.getByRole(role, { name, exact: true });
    await button(page, name).or(named('tab')).or(named('radio')).last().click();
    await settle(page);
    if (name !== 'Close') await look(`${address}, ${name}`);
  }
  await page.keyboard.press('Escape');
}
