import { freeSpotsOf, isActive, phaseOf, plan } from '@dive/core/activities';
import { Refusal } from '@dive/core/contract';
import { seatStatus, unmetRequirements, type NewRegistration } from '@dive/core/registrations';
import { and, eq, sql } from 'drizzle-orm';
import { lockDiver } from '../accounts/lock';
import { users } from '../accounts/tables';
import type { ActivityRow } from '../activities/tables';
import type { Context } from '../platform/context';
import { found, type Db } from '../platform/database';
import { attach, checkAttachments, detachAll } from './attachments';
import { highestCard } from './qualifications';
import { tellOrganizers, withSeats } from './seats';
import { registrations } from './tables';

export function requireOpen(activity: ActivityRow, now: string): void {
  const phase = phaseOf(activity, now);
  if (phase === 'draft') throw new Refusal(404, 'not_found');
  if (phase === 'cancelled') throw new Refusal(409, 'activity_cancelled');
  if (phase !== 'open') throw new Refusal(409, 'registration_closed');
}

/** The next registration form starts from this choice. */
export async function rememberShowGoing(
  tx: Db,
  userId: string,
  showGoing?: boolean,
): Promise<void> {
  if (showGoing !== undefined)
    await tx.update(users).set({ showGoing }).where(eq(users.id, userId));
}

async function admit(
  tx: Db,
  activity: ActivityRow,
  userId: string,
  input: NewRegistration,
): Promise<string> {
  const profile = found(
    await tx
      .select({ card: highestCard(userId), loggedDives: users.loggedDives })
      .from(users)
      .where(eq(users.id, userId)),
  );
  if (unmetRequirements(activity, { ...profile, documents: [] }).includes('level')) {
    throw new Refusal(409, 'certification_too_low', {
      values: { rank: activity.minCertRank ?? 0 },
    });
  }
  const documents = await checkAttachments(tx, activity, userId, input.documents);
  const missing = activity.requiredDocKinds.filter(
    (kind) => !documents.some((one) => one.kind === kind),
  );
  if (missing.length > 0) {
    throw new Refusal(422, 'documents_missing', {
      field: 'documents',
      values: { kinds: missing.join(', ') },
    });
  }

  const entry = {
    status:
      freeSpotsOf(activity) > 0 ? seatStatus(activity, { ...profile, documents }) : 'waitlisted',
    note: input.note,
    showGoing: input.showGoing ?? false,
    bookedPlan: plan.parse(activity),
  } as const;
  const { id } = found(
    await tx
      .insert(registrations)
      .values({ activityId: activity.id, userId, ...entry })
      .onConflictDoUpdate({
        target: [registrations.activityId, registrations.userId],
        // Whoever rejoins goes to the back.
        set: {
          ...entry,
          needsBuddy: false,
          ticket: sql`excluded.ticket`,
          createdAt: sql`excluded.created_at`,
        },
      })
      .returning({ id: registrations.id }),
  );
  await attach(tx, id, documents);
  await rememberShowGoing(tx, userId, input.showGoing);
  await tellOrganizers(tx, activity, 'registration_received', userId);
  return id;
}

/** Returns the registration's id. A diver who is already registered keeps that registration. */
export function register(
  { db, now }: Context,
  userId: string,
  activityId: string,
  input: NewRegistration,
): Promise<string> {
  return db.transaction(async (tx) => {
    await lockDiver(tx, userId);
    return withSeats(tx, activityId, now, async (activity) => {
      const [earlier] = await tx
        .select({ id: registrations.id, status: registrations.status })
        .from(registrations)
        .where(and(eq(registrations.activityId, activityId), eq(registrations.userId, userId)));
      const isOff = activity.status === 'cancelled' || activity.hiddenBy !== null;
      if (earlier && isActive(earlier.status) && !isOff) return earlier.id;
      requireOpen(activity, now());
      if (earlier?.status === 'rejected') throw new Refusal(409, 'registration_rejected');
      if (earlier) await detachAll(tx, earlier.id);
      return admit(tx, activity, userId, input);
    });
  });
}
