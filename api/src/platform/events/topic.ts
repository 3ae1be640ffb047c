import { sql, type SQL } from 'drizzle-orm';

/** The NOTIFY channel. Its payloads are `[topic, payload]`, also from triggers in the migrations. */
export const CHANNEL = 'dive_events';

/** A kind of event. Its payload must stay under NOTIFY's 8,000 bytes: carry ids, not long text. */
export interface Topic<Payload> {
  name: string;
  /** Never set: it only carries the type. */
  payload?: Payload;
}

/** Carries events to every server process, this one included, in the order of their commits. */
export interface Events {
  on<Payload>(topic: Topic<Payload>, handle: (payload: Payload) => void): void;
  /** Not for use inside a transaction: there, select `raise`. */
  publish<Payload>(topic: Topic<Payload>, payload: Payload): Promise<void>;
  /** False while events are being missed, as when PostgreSQL restarts. */
  isLive(): boolean;
  close(): Promise<void>;
}

/** Raised in this process alone, when `isLive` turns false. */
export const eventsLost: Topic<void> = { name: 'events.lost' };

/** An SQL expression that publishes when, and only if, its transaction commits. */
export function raise<Payload extends object>(
  topic: Topic<Payload>,
  payload: Record<keyof Payload, SQL>,
): SQL {
  const fields = Object.entries<SQL>(payload).map(([key, value]) => sql`${key}::text, ${value}`);
  return sql`pg_notify(${CHANNEL},
    json_build_array(${topic.name}::text, json_build_object(${sql.join(fields, sql`, `)}))::text)`;
}
