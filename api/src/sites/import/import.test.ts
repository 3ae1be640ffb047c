import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { importSites } from '.';
import { runCommand } from '../../../test/process';
import { emptyInstance, useServer } from '../../../test/server';
import { sites } from '../tables';
import { readRecords } from './records';

const server = useServer();
beforeEach(() => server.db.delete(sites).then(() => {}));

const load = (file: string | Buffer, options = {}) =>
  importSites(server.db, Buffer.from(file), options);
const stored = async () =>
  (await server.guest.get('/sites?limit=100')).body.items.map(({ name, lat, lon, maxDepthM }) => [
    name,
    lat,
    lon,
    maxDepthM,
  ]);

const PLAIN = 'name,lat,lon,max_depth\nCañón,28.5,-34.25,30.5\n';

test.each([
  ['plain', PLAIN],
  ['with a byte order mark and CRLF', `\ufeff${PLAIN.replaceAll('\n', '\r\n')}`],
  ['as UTF-16 with tabs', Buffer.from(`\ufeff${PLAIN.replaceAll(',', '\t')}`, 'utf16le')],
  [
    'with semicolons and decimal commas',
    'sep=;\nSite Name;Latitude;Longitude;Max. depth (m)\nCañón;28,5;−34,25;30,5 m',
  ],
  [
    'under a title, with empty rows',
    'Club sites, 2027\n,,\n\n LNG , "Lat (°)",Dive site,Depth\n,,,\n-34.25, 28.5 , Cañón ,30.5\n\n',
  ],
  ['in degrees, minutes and feet', `name,lat,long,depth (ft)\nCañón,28°30'0"N,34° 15' W,100`],
])('a file saved %s gives the same site', async (_, file) => {
  expect(await load(file)).toMatchObject({ added: 1, problems: [] });
  expect(await stored()).toEqual([['Cañón', 28.5, -34.25, 30.5]]);
});

test('importing twice adds nothing, though it may add the credit', async () => {
  const file = `${PLAIN}CAÑÓN,28.50,-34.25,\nCañón,10,10,\n`;
  expect(await load(file)).toMatchObject({ added: 2, known: 1 });
  expect(await load(file, { credit: '© The club' })).toMatchObject({ added: 0, known: 3 });
  await load(file, { credit: 'Someone else' });
  const { items } = (await server.guest.get('/sites')).body;
  expect(items.map(({ credit }) => credit)).toEqual(['© The club', '© The club']);
});

test('a bad row is reported by its line and does not stop the rest', async () => {
  const report = await load(
    [
      'name,lat,lon,depth,notes',
      'A,1,1,,"two',
      'lines"',
      '"Unclosed,2,2,,',
      'B,3,3,28-40 m,',
      '"C, the wall",4,4,>50,',
      ',5,5,,',
      'North,95,5,,',
      'Words,5,east,,',
      'Commas,28,5,34,5,30',
      'Nowhere,0,0,,',
      'Nul\0,6,6,,',
      'D 6" pipe,7,7,9 metres,',
      'Lopsided,28 30 15,34,,',
    ].join('\n'),
  );
  expect(report.problems.map(({ line, message }) => `${line} ${message}`)).toEqual(
    [
      /^4 skipped: a quote/,
      /^5 depth left empty: "28-40 m"/,
      /^6 depth left empty: ">50"/,
      /^7 skipped: the name is empty/,
      /^8 skipped: the latitude "95"/,
      /^9 skipped: the longitude "east"/,
      /^10 skipped: it has more cells/,
      /^11 skipped: 0, 0/,
      /^12 skipped: .* control character/,
      /^14 skipped: the latitude "28 30 15"/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
  expect(await stored()).toEqual([
    ['A', 1, 1, null],
    ['B', 3, 3, null],
    ['C, the wall', 4, 4, null],
    ['D 6" pipe', 7, 7, 9],
  ]);
});

test('an older encoding is named as the cause, and read once it is given', async () => {
  const file = Buffer.from(PLAIN, 'latin1');
  expect((await load(file)).problems[0].message).toMatch(/--encoding windows-1252/);
  await load(file, { encoding: 'windows-1252' });
  expect(await stored()).toEqual([['Cañón', 28.5, -34.25, 30.5]]);
});

test('a file with no usable header is refused with what it lacks', async () => {
  await expect(load('name,lat,depth\nA,1,2')).rejects.toThrow(/line 1 has no column for longitude/);
  await expect(load('')).rejects.toThrow(/No header row/);
});

test('whatever a spreadsheet writes is read back, with the line that each record starts on', () => {
  const cell = fc.string({ unit: fc.constantFrom('a', 'ł', ',', '"', '\n', ';'), maxLength: 4 });
  const rows = fc.array(fc.tuple(cell, cell), { maxLength: 2500, size: 'max' });
  fc.assert(
    fc.property(rows, (written) => {
      let line = 1;
      const expected = written.map((cells) => {
        const record = { line, cells };
        line += cells.join().split('\n').length;
        return record;
      });
      expect([...readRecords(Buffer.from(stringify(written)), ',')]).toEqual(expected);
    }),
    { seed: 9, numRuns: 10 },
  );
});

test('the command reads a file from where npm was called, and refuses one past 50 MB', async () => {
  const { env, remove } = await emptyInstance();
  onTestFinished(remove);
  const run = (...args: string[]) =>
    runCommand(['import-sites', ...args], { ...env, INIT_CWD: env.DATA_DIR }).ended;
  writeFileSync(join(env.DATA_DIR, 'sites.csv'), `${PLAIN}Far,100,1,\n`);
  expect(await run('sites.csv', '--credit', 'The club')).toEqual({
    status: 0,
    output: expect.stringMatching(/^Line 3: skipped.*\nSites added: 1\./),
  });
  truncateSync(join(env.DATA_DIR, 'sites.csv'), 51 * 1024 * 1024);
  expect(await run('sites.csv')).toEqual({
    status: 1,
    output: expect.stringMatching(/larger than 50 MB/),
  });
});
