import { expect } from 'vitest';
import type { createClient } from './client';

type Caller = Pick<ReturnType<typeof createClient>, 'get'>;
type Reply = ReturnType<Caller['get']>;

/** The body of a call that must succeed. */
export async function made(reply: Reply) {
  const { status, body } = await reply;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

/** The body of a call that must answer 201. */
export async function created(reply: Reply) {
  const { status, body } = await reply;
  expect(status, JSON.stringify(body)).toBe(201);
  return body;
}

export const refusal = (status: number, code: string) => ({ status, body: { error: { code } } });
export const codeOf = async (reply: Reply) => (await reply).body.error?.code;
export const idsOf = (items: { id: string }[]) => items.map(({ id }) => id);
export const itemsOf = async (caller: Caller, path: string) => (await caller.get(path)).body.items;
export const noticesOf = async (caller: Caller, kind: string) =>
  (await itemsOf(caller, '/notifications')).filter((notice) => notice.kind === kind);
export const unread = async (caller: Caller, list: 'messages' | 'notifications') =>
  (await caller.get(`/${list}/unread`)).body.count;

/** A whole list, read in pages of that size. */
export async function everyPage(caller: Caller, path: string, limit = 2) {
  const pagePath = `${path}${path.includes('?') ? '&' : '?'}limit=${limit}`;
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await caller.get(`${pagePath}&cursor=${cursor}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
}
