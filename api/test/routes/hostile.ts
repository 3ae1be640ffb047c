import fc from 'fast-check';

/** A field, as the API's own description gives it. */
export interface Schema {
  type?: string | string[];
  format?: string;
  anyOf?: Schema[];
  properties?: Record<string, Schema>;
  items?: Schema;
  enum?: unknown[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
}

/** JSON text, since `JSON.stringify` writes neither 1e999 nor nesting this deep. */
export const WRONG_JSON = [
  '[[]]',
  '"a\\u0000b"',
  '"a\\ud800"',
  '1e999',
  '-1e308',
  '9007199254740993',
  JSON.stringify('x'.repeat(20_000)),
  '['.repeat(20_000) + ']'.repeat(20_000),
  `[${'0,'.repeat(50_000)}0]`,
];

/** As they stand in an address. */
export const WRONG_IN_ADDRESS = [
  '%00',
  '%',
  '%E0%A4%A',
  '%ED%A0%80',
  '1e999',
  '-1',
  '99999999999999999999',
  'NaN',
  '5e-324,1e-200',
  '-5e-324,1e-200,1e-200,5e-324',
  '__proto__',
  '..%2F..',
  '%25_%5C',
  'x'.repeat(5000),
];

const NO_SUCH_ID = '00000000-0000-0000-0000-000000000000';
const INSTANT = '2030-01-01T00:00:00.000Z';

/** Each in the shape of some list's real cursor, so that it gets as far as it can. */
export const FORGED_CURSORS = [
  ...[null, -1, 2 ** 31, 2 ** 53 - 1],
  ...['\0', '0000-01-01T00:00:00Z', INSTANT, 5e-324, 1e308].map((key) => [key, NO_SUCH_ID]),
  ...[5e-324, '0000-01-01', '2200-12-31'].map((key) => [key, INSTANT, NO_SUCH_ID]),
  ...['\0', 'text'].map((key) => [key, 5e-324, 5e-324]),
  [2 ** 53 - 1, 1 - 2 ** 53],
].map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

export const withoutNull = (schema: Schema): Schema => schema.anyOf?.[0] ?? schema;

/** Values at the edge of what a field takes, which get past validation and reach the database. */
export function edgesOf(field: Schema): unknown[] {
  const { type, format, minimum, maximum, maxLength = 40, ...more } = withoutNull(field);
  if (more.enum) return more.enum;
  if (format === 'uuid') return [NO_SUCH_ID];
  if (format === 'date') return ['1900-01-01', '2200-12-31'];
  if (format === 'date-time')
    return ['1900-01-01T00:00:00+23:59', '2200-12-31T23:59:59.9999999-23:59'];
  if (type === 'integer') return [minimum, maximum];
  if (type === 'number') return [minimum, maximum, 5e-324, -1e-200];
  if (type !== 'string') return [true, []];
  // Each of these letters becomes many in a search text, and no two runs are alike.
  const growing = Array.from({ length: maxLength }, (_, at) =>
    String.fromCodePoint(0x3300 + ((at * at + at * 7) % 83)),
  );
  return [growing.join(''), `'"%_\\{}$1 $t(required) {{max}}`.slice(0, maxLength)];
}

export function anyJson(seed: number, count: number) {
  return fc.sample(fc.json({ maxDepth: 3, stringUnit: 'binary' }), { seed, numRuns: count });
}
