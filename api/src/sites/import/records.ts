import { CsvError, parse, type Options } from 'csv-parse/sync';

interface CsvRecord {
  /** The line that it starts on, from 1. */
  line: number;
  /** Null when its quotes do not pair up. */
  cells: string[] | null;
}

const NEWLINE = 0x0a;
const RECORDS_AT_A_TIME = 1000;
/** So that a quote which never closes is given up on early. */
const MAX_RECORD_BYTES = 128_000;

function readAlone(line: Buffer, options: Options): string[] | null {
  try {
    return parse(line, { ...options, relax_quotes: true })[0] ?? [];
  } catch (error) {
    if (error instanceof CsvError) return null;
    throw error;
  }
}

/**
 * The records of UTF-8 text whose lines end in \n. After a stray quote it starts again on the next
 * line, where a lenient parser would swallow every row up to the following quote.
 */
export function* readRecords(text: Buffer, delimiter: string): Generator<CsvRecord> {
  const options: Options = {
    delimiter,
    record_delimiter: '\n',
    relax_column_count: true,
    trim: delimiter !== '\t',
    max_record_size: MAX_RECORD_BYTES,
  };
  let [offset, line] = [0, 1];
  while (offset < text.length) {
    const [firstOffset, firstLine] = [offset, line];
    const records: CsvRecord[] = [];
    try {
      parse(text.subarray(offset), {
        ...options,
        to: RECORDS_AT_A_TIME,
        on_record(cells, { bytes, lines }) {
          records.push({ line, cells });
          [offset, line] = [firstOffset + bytes, firstLine + lines];
          return null;
        },
      });
      if (records.length < RECORDS_AT_A_TIME) offset = text.length;
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
      const end = text.indexOf(NEWLINE, offset) + 1 || text.length;
      records.push({ line, cells: readAlone(text.subarray(offset, end), options) });
      [offset, line] = [end, line + 1];
    }
    yield* records;
  }
}
