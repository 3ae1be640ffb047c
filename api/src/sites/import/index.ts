import { setImmediate } from 'node:timers/promises';
import { text } from '@dive/core/contract';
import type { NewSite } from '@dive/core/sites';
import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { sql } from 'drizzle-orm';
import { OperatorError } from '../../platform/config';
import type { Db } from '../../platform/database';
import { siteSearchText } from '../sites';
import { sites } from '../tables';
import { findHeader } from './header';
import { readRecords } from './records';
import { readRow } from './rows';

const MAX_MEGABYTES = 50;
const MAX_CREDIT = 200;
const MAX_LISTED_PROBLEMS = 10_000;
const BATCH_ROWS = 2000;

export interface ImportOptions {
  /** The source, shown with each site. */
  credit?: string;
  /** For a file that is not UTF-8 and has no byte order mark. */
  encoding?: string;
}

interface ImportReport {
  added: number;
  /** Rows whose name and position were already stored, or came earlier in the file. */
  known: number;
  skipped: number;
  withoutDepth: number;
  /** The first 10,000. */
  problems: { line: number; message: string }[];
}

export function requireImportSize(bytes: number): void {
  if (bytes <= MAX_MEGABYTES * 1024 * 1024) return;
  throw new OperatorError(
    `The file is larger than ${MAX_MEGABYTES} MB. Split it, and import each part.`,
  );
}

function decode(bytes: Uint8Array, encoding = 'utf-8'): Buffer {
  if (!normalizeEncoding(encoding)) {
    throw new OperatorError(`--encoding ${encoding} is not known. Give one such as windows-1252.`);
  }
  return Buffer.from(legacyHookDecode(bytes, encoding).replace(/\r\r?\n|\r/g, '\n'));
}

function readCredit(given = ''): string | null {
  const credit = text(MAX_CREDIT).safeParse(given);
  if (credit.error) throw new OperatorError(`--credit must be at most ${MAX_CREDIT} characters.`);
  return credit.data || null;
}

/** Gives the number added. A site imported earlier with no credit gets this one. */
async function store(db: Db, batch: NewSite[], credit: string | null): Promise<number> {
  const rows = batch.map(({ name, lat, lon, maxDepthM }, place) => {
    return { place, name, search_text: siteSearchText(name), lat, lon, depth: maxDepthM };
  });
  const { rows: counts } = await db.execute<{ added: number }>(sql`
    with written as (
      insert into ${sites} (name, search_text, lat, lon, max_depth_m, credit)
      select distinct on (search_text, lat, lon) name, search_text, lat, lon, depth, ${credit}::text
      from json_to_recordset(${JSON.stringify(rows)}::text::json)
        as given (place int, name text, search_text text, lat float8, lon float8, depth float8)
      order by search_text, lat, lon, place
      on conflict (search_text, lat, lon) do update set credit = excluded.credit
        where excluded.credit is not null and sites.credit is null and sites.created_by is null
      returning xmax = 0 as is_new)
    select count(*)::int as added from written where is_new`);
  return counts[0]?.added ?? 0;
}

/** Adds a CSV file's sites. Each batch is committed by itself: after a break, import it again. */
export async function importSites(
  db: Db,
  bytes: Uint8Array,
  options: ImportOptions = {},
): Promise<ImportReport> {
  requireImportSize(bytes.length);
  const credit = readCredit(options.credit);
  const content = decode(bytes, options.encoding);
  const header = findHeader(content);
  const report: ImportReport = { added: 0, known: 0, skipped: 0, withoutDepth: 0, problems: [] };

  let batch: NewSite[] = [];
  async function flush(): Promise<void> {
    const added = batch.length > 0 ? await store(db, batch, credit) : 0;
    report.added += added;
    report.known += batch.length - added;
    batch = [];
    // A running server answers its requests between batches.
    await setImmediate();
  }

  let rowsRead = 0;
  for (const { line, cells } of readRecords(content, header.delimiter)) {
    if (line <= header.line) continue;
    const { site, problem } = readRow(cells, header);
    if (site) batch.push(site);
    if (problem) report[site ? 'withoutDepth' : 'skipped'] += 1;
    if (problem && report.problems.length < MAX_LISTED_PROBLEMS)
      report.problems.push({ line, message: problem });
    if (++rowsRead % BATCH_ROWS === 0) await flush();
  }
  await flush();
  if (report.added > 0) await db.execute(sql`analyze ${sites}`);
  return report;
}

/** The report as the operator reads it. */
export function wordReport({
  added,
  known,
  skipped,
  withoutDepth,
  problems,
}: ImportReport): string {
  const unlisted = skipped + withoutDepth - problems.length;
  return [
    ...problems.map(({ line, message }) => `Line ${line}: ${message}.`),
    ...(unlisted > 0 ? [`${unlisted} more lines have problems.`] : []),
    `Sites added: ${added}. Already there: ${known}. Rows skipped: ${skipped}. Depths left empty: ${withoutDepth}.`,
  ].join('\n');
}
