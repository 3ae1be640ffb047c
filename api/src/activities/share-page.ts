import { activityPath, lastDayOf, type Activity } from '@dive/core/activities';
import { id, Refusal } from '@dive/core/contract';
import { toWallClock } from '@dive/core/time';
import escapeHtml from 'escape-html';
import type { Request, RequestHandler } from 'express';
import type { Context } from '../platform/context';
import { readAppPage } from '../platform/http/web-app';
import { languageOf, wordingIn } from '../platform/wording';
import { readActivity } from './detail';

/** With no PUBLIC_URL, the link leads back to the address that was asked. */
export function activityUrl(activity: Activity, request: Request): string {
  const asked = `${request.protocol}://${request.host}`;
  const origin = URL.canParse(asked) ? new URL(asked).origin : '';
  return activity.publicUrl ?? origin + activityPath(activity.id);
}

function wordDates(activity: Activity, language: string): string {
  const days = new Intl.DateTimeFormat(language === 'en' ? 'en-GB' : language, {
    dateStyle: 'full',
    timeZone: 'UTC',
  });
  const start = toWallClock(activity.startAt, activity.timeZone);
  const lastDay = lastDayOf(activity);
  return lastDay === start.day
    ? `${days.format(new Date(start.day))}, ${start.time}`
    : days.formatRange(new Date(start.day), new Date(lastDay));
}

export function previewTags(activity: Activity, url: string, language: string): string {
  const cancelled = activity.status === 'cancelled' && wordingIn(language)('activity_cancelled');
  const facts = `${wordDates(activity, language)} · ${activity.placeName}`;
  const description = cancelled ? `${cancelled} ${facts}` : facts;
  const graph = {
    type: 'website',
    site_name: 'Dive Community',
    title: activity.title,
    description,
    url,
  };
  return [
    `<title>${escapeHtml(activity.title)}</title>`,
    `<meta name="description" content="${escapeHtml(description)}" />`,
    '<meta name="twitter:card" content="summary" />',
    ...Object.entries(graph).map(
      ([name, content]) => `<meta property="og:${name}" content="${escapeHtml(content)}" />`,
    ),
  ].join('');
}

async function findPublic(context: Context, given: unknown): Promise<Activity | null> {
  const activityId = id.safeParse(given).data;
  if (!activityId) return null;
  return readActivity(context, activityId, null).catch((error: unknown) => {
    if (error instanceof Refusal) return null;
    throw error;
  });
}

/**
 * The web app, with an activity's preview for chat apps. A page request carries no session, so a
 * draft gets the same bare page as a missing activity, and the app decides what to show.
 */
export function sharePage(context: Context): RequestHandler {
  return async (request, response, next) => {
    const activity = await findPublic(context, request.params.id);
    // The API can be served with no web build.
    const page = activity && (await readAppPage().catch(() => null));
    if (!activity || !page) return next();
    const url = activityUrl(activity, request);
    const tags = previewTags(activity, url, languageOf(request));
    response.set('Cache-Control', 'no-cache').send(page.replace(/<title>.*?<\/title>/, () => tags));
  };
}
