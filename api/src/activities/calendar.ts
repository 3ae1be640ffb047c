import type { Activity } from '@dive/core/activities';
import ical, { ICalCalendarMethod, ICalEventStatus } from 'ical-generator';

// A calendar's text may hold no control character but the line break and the tab.
const printable = (text: string): string => text.replace(/[^\P{Cc}\n\t]/gu, '');

/** The UID never changes and SEQUENCE rises with each edit, so a calendar keeps one entry. */
export function calendarEntry(activity: Activity, url: string, now: string): string {
  const { id, title, status, placeName, lat, lon } = activity;
  const notes = [activity.cancelReason, activity.meetingNote, activity.description, url];
  const calendar = ical({
    prodId: { company: 'Dive Community', product: 'Activities' },
    method: ICalCalendarMethod.PUBLISH,
  });
  calendar.createEvent({
    id: `${id}@dive-community`,
    sequence: activity.revision,
    stamp: new Date(now),
    start: new Date(activity.startAt),
    end: new Date(activity.endAt),
    status: status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    summary: printable(title),
    description: printable(notes.filter(Boolean).join('\n\n')),
    location: { title: printable(placeName), geo: { lat, lon } },
    url,
  });
  return `${calendar.toString()}\r\n`;
}
