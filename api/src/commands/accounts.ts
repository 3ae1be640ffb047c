import { LINK_MINUTES, username } from '@dive/core/accounts';
import type { Command } from 'commander';
import { eq } from 'drizzle-orm';
import { revokeAccess } from '../accounts/credentials';
import { issueLink } from '../accounts/links';
import { users, type UserRow } from '../accounts/tables';
import { hideActivitiesOf, unhideActivitiesOf } from '../moderation/activities';
import { releaseComingSeatsOf } from '../moderation/seats';
import { OperatorError } from '../platform/config';
import type { Db } from '../platform/database';
import { withExistingInstance, type Instance } from './instance';

/** By username only: an address that was never proven says nothing about whose account it is. */
export async function userNamed(db: Db, given: string): Promise<UserRow> {
  const name = username.safeParse(given).data ?? '';
  const [user] = await db.select().from(users).where(eq(users.username, name));
  if (!user) throw new OperatorError(`No account has the username ${given}.`);
  return user;
}

async function suspend({ db, now }: Instance, { id, username }: UserRow): Promise<void> {
  const hidden = await db.transaction(async (tx) => {
    await tx.update(users).set({ suspendedAt: now() }).where(eq(users.id, id));
    await revokeAccess(tx, id);
    return hideActivitiesOf(tx, id, now);
  });
  console.log(`@${username} is suspended and signed out. Activities hidden: ${hidden}.`);
  console.log(`They keep their spots. To cancel those for good: free-spots ${username}`);
}

// Apart from `suspend`, which can be undone.
async function freeSpots(
  { db, now }: Instance,
  { id, username, suspendedAt }: UserRow,
): Promise<void> {
  if (!suspendedAt) throw new OperatorError(`@${username} is not suspended. Nothing was changed.`);
  const released = await db.transaction((tx) => releaseComingSeatsOf(tx, id, now));
  console.log(`Registrations cancelled: ${released}.`);
}

async function unsuspend({ db, now }: Instance, { id, username }: UserRow): Promise<void> {
  const restored = await db.transaction(async (tx) => {
    await tx.update(users).set({ suspendedAt: null }).where(eq(users.id, id));
    return unhideActivitiesOf(tx, id, now);
  });
  console.log(`@${username} can sign in again. Activities back: ${restored}.`);
}

async function printLink(instance: Instance, user: UserRow): Promise<void> {
  if (user.suspendedAt) throw new OperatorError(`@${user.username} is suspended.`);
  console.log(await issueLink(instance, { userId: user.id }));
  console.log(`This link signs anyone in as @${user.username}, once, for ${LINK_MINUTES} minutes.`);
}

export function addAccountCommands(program: Command): void {
  const commands = [
    ['suspend', 'sign an account out, keep it out, and hide it and its own activities', suspend],
    ['free-spots', 'cancel the coming registrations of a suspended account, for good', freeSpots],
    ['unsuspend', 'lift a suspension', unsuspend],
    ['sign-in-link', 'print a link for someone who is locked out', printLink],
  ] as const;
  for (const [name, description, work] of commands) {
    program
      .command(name)
      .argument('<username>')
      .description(description)
      .action((given: string) =>
        withExistingInstance(async (instance) =>
          work(instance, await userNamed(instance.db, given)),
        ),
      );
  }
}
