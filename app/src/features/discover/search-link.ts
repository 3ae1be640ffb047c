import { search, type Search } from './search';

export type LinkParams = Record<string, string | undefined>;

const joined = (values: (string | number)[] | null | undefined): string | undefined =>
  values?.join(',') || undefined;

/**
 * A search as the parameters of a link, with defaults left out. The device's position is never
 * among them, nor is a map area once the map has shown that position.
 */
export function toLink(current: Search, hasLocated: boolean): LinkParams {
  const { text, dates, types, flags, view, radiusKm, sort } = current;
  const isPublic =
    current.where?.kind === 'place' || (current.where?.kind === 'area' && !hasLocated);
  const where = isPublic ? current.where : null;
  return {
    place: where?.label || undefined,
    at: joined(where && [where.lat, where.lon]),
    extent: joined(where?.extent),
    country: where?.country,
    km: where && radiusKm ? String(radiusKm) : undefined,
    q: text || undefined,
    dates: typeof dates === 'string' ? dates : joined(dates && [dates.from, dates.to]),
    types: joined(types),
    only: joined(flags),
    sort: where && sort === 'nearest' ? sort : undefined,
    view: view === 'map' ? view : undefined,
  };
}

export function fromLink(link: LinkParams): Search {
  const list = (name: string): string[] => link[name]?.split(',') ?? [];
  const [lat, lon] = list('at').map(parseFloat);
  const [from, to] = list('dates');
  const read = search.parse({
    where: {
      kind: link.place ? 'place' : 'area',
      label: link.place,
      lat,
      lon,
      extent: list('extent').map(parseFloat),
      country: link.country,
    },
    radiusKm: Number(link.km),
    text: link.q,
    dates: to ? { from, to } : from,
    types: [...new Set(list('types'))],
    flags: [...new Set(list('only'))],
    sort: link.sort,
    view: link.view,
  });
  return read.where ? read : { ...read, radiusKm: null, sort: 'soonest' };
}
