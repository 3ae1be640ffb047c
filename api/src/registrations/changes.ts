import {
  freeSpotsOf,
  isActive,
  isOver,
  phaseOf,
  type RegistrationStatus,
} from '@dive/core/activities';
import { Refusal } from '@dive/core/contract';
import type { RegistrationChanges } from '@dive/core/registrations';
import { eq } from 'drizzle-orm';
import { lockDiver } from '../accounts/lock';
import { requireManaged } from '../activities/access';
import type { ActivityRow } from '../activities/tables';
import { notify } from '../notifications/notify';
import type { Context } from '../platform/context';
import { found, type Db } from '../platform/database';
import { attach, checkAttachments } from './attachments';
import { rememberShowGoing } from './register';
import { tellOrganizers, withSeats } from './seats';
import { registrations, type RegistrationRow } from './tables';

type Decision = Exclude<RegistrationStatus, 'cancelled'>;

/** A registration and its activity, read under the activity's lock. */
interface Held {
  tx: Db;
  activity: ActivityRow;
  registration: RegistrationRow;
  now: string;
}

async function store({ tx, registration }: Held, values: Partial<RegistrationRow>): Promise<void> {
  await tx.update(registrations).set(values).where(eq(registrations.id, registration.id));
}

async function leave(held: Held): Promise<void> {
  const { tx, activity, registration, now } = held;
  if (registration.status === 'cancelled') return;
  if (registration.status === 'rejected') throw new Refusal(409, 'registration_rejected');
  if (now >= activity.startAt) throw new Refusal(409, 'already_started');
  await store(held, { status: 'cancelled' });
  if (activity.status === 'published') {
    await tellOrganizers(tx, activity, 'registration_withdrawn', registration.userId);
  }
}

function outcomeOf(decision: Decision, from: RegistrationStatus, hasFreeSeat: boolean): Decision {
  if (from === 'cancelled') throw new Refusal(409, 'registration_ended');
  if (decision === 'rejected') return decision;
  if (decision === 'confirmed') {
    if (from !== 'pending' && !hasFreeSeat) throw new Refusal(409, 'full');
    return decision;
  }
  if (from !== 'rejected') throw new Refusal(409, 'status_not_reachable');
  // An undone rejection keeps its place in the order of arrival.
  return hasFreeSeat ? 'pending' : 'waitlisted';
}

async function decide(held: Held, decision: Decision): Promise<void> {
  const { tx, activity, registration, now } = held;
  if (decision === registration.status) return;
  if (isOver(phaseOf(activity, now))) throw new Refusal(409, 'activity_closed');
  const status = outcomeOf(decision, registration.status, freeSpotsOf(activity) > 0);
  await store(held, { status });
  await notify(tx, [registration.userId], {
    kind: `registration_${status}`,
    activityId: activity.id,
  });
}

async function amend(held: Held, changes: Omit<RegistrationChanges, 'status'>): Promise<void> {
  const { tx, activity, registration } = held;
  if (!isActive(registration.status)) throw new Refusal(409, 'registration_ended');
  const { note = registration.note, showGoing = registration.showGoing, documents = [] } = changes;
  await attach(
    tx,
    registration.id,
    await checkAttachments(tx, activity, registration.userId, documents),
  );
  await store(held, { note, showGoing });
  await rememberShowGoing(tx, registration.userId, changes.showGoing);
}

/** The diver amends or cancels; an organizer approves, rejects, removes or undoes. */
export function updateRegistration(
  { db, now }: Context,
  viewerId: string,
  id: string,
  { status, ...amendments }: RegistrationChanges,
): Promise<void> {
  return db.transaction(async (tx) => {
    const read = async (): Promise<RegistrationRow> =>
      found(await tx.select().from(registrations).where(eq(registrations.id, id)));
    const { activityId, userId } = await read();
    const isAmended = Object.keys(amendments).length > 0;
    const isOwn = userId === viewerId;
    if (!isOwn && (isAmended || status === 'cancelled')) throw new Refusal(403, 'forbidden');
    if (!isOwn || (status && status !== 'cancelled'))
      await requireManaged(tx, activityId, viewerId);
    if (isAmended) await lockDiver(tx, userId);

    await withSeats(tx, activityId, now, async (activity) => {
      const held = { tx, activity, registration: await read(), now: now() };
      if (isAmended) await amend(held, amendments);
      if (status === 'cancelled') await leave(held);
      else if (status) await decide(held, status);
    });
  });
}
