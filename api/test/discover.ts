import { beforeEach, expect } from 'vitest';
import { activities } from '../src/activities/tables';
import { searchText } from '../src/platform/search-text';
import { sites } from '../src/sites/tables';
import { DAHAB, publish } from './activities';
import { useServer, type Diver } from './server';

export const WORLD = '-180,-90,180,90';

/** A server that starts each test on 1 March 2031, with no activity or site. */
export function useDiscover() {
  const server = useServer();
  let organizer: Diver;

  beforeEach(async () => {
    organizer ??= await server.diver();
    server.setClock('2031-03-01T00:00:00Z');
    await server.db.delete(activities);
    await server.db.delete(sites);
  });

  const add = (title: string, values: object = {}) =>
    publish(server, organizer, { title, ...values });

  async function addSite(name: string, { lat, lon } = DAHAB) {
    const values = { name, searchText: searchText(name), lat, lon };
    return (await server.db.insert(sites).values(values).returning())[0];
  }

  async function get(path: string, client = server.guest) {
    const reply = await client.get(path);
    expect(reply.status, JSON.stringify(reply.body)).toBe(200);
    return reply.body;
  }

  const titles = async (query: string, client = server.guest) =>
    (await get(`/activities?${query}`, client)).items.map((item) => item.title);
  const markers = async (query: string) => (await get(`/activities/map?${query}`)).markers;

  return { server, organizer: () => organizer, add, addSite, get, titles, markers };
}
