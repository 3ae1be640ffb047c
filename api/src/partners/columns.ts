import type { Person } from '@dive/core/accounts';
import { sql, type SQL } from 'drizzle-orm';
import { personJson } from '../accounts/columns';
import { users } from '../accounts/tables';
import { registrations } from '../registrations/tables';
import { buddyPairs } from './tables';

/** For a query on `registrations`: whom this participant is paired with. */
export const participantBuddy: SQL<Person | null> = sql`(select ${personJson('buddy')}
  from ${buddyPairs} pair join ${users} buddy on buddy.id = pair.buddy_id
  where pair.activity_id = ${registrations}.activity_id and pair.user_id = ${registrations}.user_id)`;
