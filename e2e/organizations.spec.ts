import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { fileForm, PDF, PNG } from '../api/test/files';
import { button, chooseFile, expect, field, shown, signIn, test, unique } from './fixtures';

const YEAR = new Date().getFullYear() + 1;
const choose = (page: Page, role: 'radio' | 'tab' | 'checkbox', name: string | RegExp) =>
  page.getByRole(role, { name, exact: true }).last().click();

async function attach(page: Page, source: string, name: string, buffer: Buffer) {
  await chooseFile(page, source, name, buffer);
  await expect(shown(page, 'Attached')).toBeVisible();
}

test('a course runs from founding the club to exporting its list', async ({
  page,
  newDiver,
  pageOf,
}) => {
  test.slow();
  const [robin, sam, lukasz, mia] = await Promise.all(
    ['Robin', 'Sam', 'Łukasz Żak', 'Mia'].map((name) => newDiver(name)),
  );
  const club = unique('Reef Club ');
  await signIn(page, robin);
  await page.goto('/community?section=organizations');
  await button(page, 'Create organization').click();
  await field(page, 'Name').fill(club);
  await attach(page, 'Choose photo: Logo', 'logo.png', PNG);
  await button(page, 'Create organization').click();
  await button(page, 'Organization admin').click();
  await field(page, 'Username').fill('nobody');
  await button(page, 'Send invitation').click();
  await expect(shown(page, 'No diver has this username.')).toBeVisible();
  await field(page, 'Username').fill(sam.username);
  await button(page, 'Send invitation').click();
  await expect(shown(page, /Invited, no answer yet/)).toBeVisible();

  const editor = await pageOf(sam);
  await editor.goto('/community');
  await field(editor, 'Divers and organizations').fill(club);
  await button(editor, new RegExp(club)).click();
  await button(editor, 'Accept').click();
  await expect(button(editor, 'New activity')).toBeVisible();
  await button(editor, 'New activity').click();
  await expect(editor.getByRole('radio', { name: club })).toBeChecked();
  await choose(editor, 'radio', 'Course');
  await field(editor, 'Title').fill('Rescue course');
  await button(editor, /^Meeting point/).click();
  await field(editor, 'Place, dive site or coordinates').fill('dahab');
  await button(editor, /^Dahab Town/).click();
  await field(editor, 'Start date').fill(`${YEAR}-03-13`);
  await field(editor, 'Capacity').fill('2');
  await choose(editor, 'radio', 'I approve each');
  await choose(editor, 'checkbox', 'Medical certificate');
  await button(editor, 'Publish').click();
  await expect(button(editor, new RegExp(`${club}.*Organizer`))).toBeVisible();

  const path = new URL(editor.url()).pathname.replace('activity', 'activities');
  await lukasz.post('/me/certifications', { agency: 'PADI', level: 'Open Water Diver' });
  for (const diver of [lukasz, mia]) {
    const { id: fileId } = await diver.post('/files', fileForm(PDF));
    const documents = [{ kind: 'medical', fileId }];
    await diver.post(`${path}/registrations`, { note: '=1+1, "hi"\nthere', documents });
  }
  await expect(shown(editor, '2 divers to approve')).toBeVisible();
  await button(editor, 'Manage').click();
  await expect(shown(editor, 'PADI Open Water Diver')).toBeVisible();
  await button(editor, 'Approve: Łukasz Żak').click();
  await button(editor, 'Reject: Mia').click();
  await button(editor, 'Reject').click();
  await expect(editor.getByRole('radio', { name: 'Registered · 1' })).toBeVisible();

  await choose(editor, 'tab', 'Documents');
  await button(editor, /^Medical certificate/).click();
  await expect(editor.getByRole('img', { name: 'Page 1 of 1' }).locator('canvas')).toBeVisible();
  await button(editor, 'Back').click();
  await editor.getByRole('switch', { name: /Łukasz Żak/ }).click();

  await choose(editor, 'tab', 'Materials');
  await button(editor, 'Add material').click();
  await field(editor, 'Title').fill('Course manual');
  await attach(editor, 'Choose PDF: File', 'manual.pdf', PDF);
  await button(editor, 'Save').click();
  await expect(button(editor, 'Remove: Course manual')).toBeVisible();

  await choose(editor, 'tab', 'List');
  const download = editor.waitForEvent('download');
  await button(editor, 'Export as CSV').click();
  const csv = readFileSync(await (await download).path());
  expect(parse(csv, { bom: true, columns: true })).toMatchObject([
    {
      Name: 'Łukasz Żak',
      Status: 'Confirmed',
      Documents: 'Medical certificate (verified)',
      Note: `'=1+1, "hi"\nthere`,
    },
  ]);

  // The owner's screen has stayed open since the invitation.
  await expect(shown(page, /Invited, no answer yet/)).toBeHidden();
  await button(page, 'Change role: Sam').click();
  await button(page, /Remove from the team/).click();
  await expect(shown(page, 'Remove Sam from the representatives?')).toBeVisible();
  await button(page, 'Remove from the team').click();
  await expect(button(page, 'Change role: Sam')).toBeHidden();
  await editor.reload();
  await expect(shown(editor, 'Only its organizers can manage an activity.')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Members').click();
  await button(page, 'Remove: Sam').click();
  await button(page, 'Remove').click();
  await expect(shown(page, `@${sam.username}`)).toBeHidden();
  await expect(shown(page, `@${robin.username}`)).toBeVisible();
});

test('a link to a reply shows it, however long its thread', async ({ page, newDiver }) => {
  const sam = await newDiver('Sam');
  const { id } = await sam.publish();
  const say = (body: string, parentId?: string) =>
    sam.post(`/activities/${id}/posts`, { body, parentId });
  const question = await say('Who needs a cylinder?');
  await Promise.all(Array.from({ length: 45 }, () => say('Me.', question.id)));
  const reply = await say('That makes 45.', question.id);

  await signIn(page, sam);
  await page.goto(`/activity/${id}/discussion?post=${reply.id}`);
  await expect(shown(page, reply.body)).toBeInViewport();
  await button(page, 'Show the whole discussion').click();
  await field(page, 'Your post').fill('See you there.');
  await button(page, 'Post').click();
  await expect(field(page, 'Your post')).toBeEmpty();
  await expect(shown(page, 'See you there.')).toBeInViewport();
});

test.describe('a booked diver', () => {
  test.use({ serviceWorkers: 'allow' });

  test('joins the discussion, and opens a material for the first time offline', async ({
    page,
    context,
    newDiver,
  }) => {
    const [sam, mia] = await Promise.all([newDiver('Sam'), newDiver('Mia')]);
    const { id } = await sam.publish();
    await mia.post(`/activities/${id}/registrations`, {});
    await sam.post(`/activities/${id}/posts`, { body: 'Bring a torch.' });
    for (const [title, bytes] of [
      ['Site map', PNG],
      ['Briefing', PDF],
    ] as const) {
      const { id: fileId } = await sam.post('/files', fileForm(bytes));
      await sam.post(`/activities/${id}/materials`, { title, fileId });
    }

    await signIn(page, mia);
    await page.goto(`/activity/${id}`);
    await button(page, 'Discussion · 1').click();
    await button(page, 'Reply: Sam').click();
    await field(page, 'Your reply').fill('I have two.');
    await button(page, 'Post').click();
    await expect(button(page, 'Delete: Mia')).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, 'Discussion · 2')).toBeVisible();

    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    await expect
      .poll(() => page.evaluate(async () => !!(await caches.match('/readers/pdf/worker.mjs'))))
      .toBe(true);
    await page.waitForFunction(() => localStorage.getItem('dive.cache')?.includes('Briefing'));
    await context.setOffline(true);
    await page.reload();
    await button(page, /^Briefing/).click();
    await expect(page.getByRole('img', { name: 'Page 1 of 1' }).locator('canvas')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, /^Site map/).click();
    await expect(page.getByRole('img', { name: 'Site map' })).toHaveJSProperty('naturalWidth', 1);
  });
});
