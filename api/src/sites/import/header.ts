import { OperatorError } from '../../platform/config';
import { searchText } from '../../platform/search-text';
import { readRecords } from './records';

const DELIMITERS = [',', ';', '\t', '|'];
/** A title or notes may stand above the header. */
const HEADER_LINES = 50;
const HEADER_BYTES = 256_000;

const UNIT = '(m|metres|meters|metros|ft|feet)';
const DEGREES = '(dd|deg|degrees|decimal|decimaldegrees|wgs84|n|e|ns|ew)*';

/** Spellings, with no spaces or marks. Where a file has two, the earlier pattern wins. */
const SPELLINGS = {
  name: [
    /^(dive|diving)?(site|spot)name$|^nameof(dive)?site$|^dive(site|spot)$/,
    /^(name|nombre|nom|nome|naam|nazwa)$/,
    /^(site|spot|title|placename|locationname|tauchplatz|punto(debuceo)?)$/,
    /^(place|location)$/,
  ],
  lat: [new RegExp(`^(gps|site|decimal)?(lat|latitude?|breite|breitengrad)${DEGREES}$`), /^y$/],
  lon: [
    new RegExp(`^(gps|site|decimal)?(lon|lng|long|longitude?|lange|langengrad)${DEGREES}$`),
    /^x$/,
  ],
  depth: [
    new RegExp(
      `^(max(imum|imale)?(depth|tiefe)|(depth|profundidad|profondeur)max(imum|ima)?)(in)?${UNIT}?$`,
    ),
    new RegExp(`^(depth|profundidad|profondeur|tiefe)(in)?${UNIT}?$`),
  ],
};
type Column = keyof typeof SPELLINGS;

export interface Header {
  line: number;
  delimiter: string;
  titles: string[];
  /** Each column's place in a row. Only `depth` may be missing, as −1. */
  columns: Record<Column, number>;
  depthInFeet: boolean;
}

const REQUIRED = { name: 'name', lat: 'latitude', lon: 'longitude' } as const;

function headerOf(titles: string[], line: number, delimiter: string): Header {
  const plain = titles.map((title) => searchText(title.replace('°', '')).replaceAll(' ', ''));
  const place = (column: Column): number =>
    SPELLINGS[column]
      .map((spelling) => plain.findIndex((title) => spelling.test(title)))
      .find((at) => at >= 0) ?? -1;
  const columns = {
    name: place('name'),
    lat: place('lat'),
    lon: place('lon'),
    depth: place('depth'),
  };
  const depthInFeet = /(ft|feet)$/.test(plain[columns.depth] ?? '');
  return { line, delimiter, titles, columns, depthInFeet };
}

function missingFrom({ columns }: Header): string[] {
  return Object.entries(REQUIRED)
    .filter(([column]) => columns[column as Column] < 0)
    .map(([, word]) => word);
}

/** Finds the first row that names the columns, and with it the separator. */
export function findHeader(text: Buffer): Header {
  let closest = headerOf([], 0, ',');
  for (const delimiter of DELIMITERS) {
    for (const { line, cells } of readRecords(text.subarray(0, HEADER_BYTES), delimiter)) {
      if (line > HEADER_LINES) break;
      const header = headerOf(cells ?? [], line, delimiter);
      if (missingFrom(header).length < missingFrom(closest).length) closest = header;
    }
  }
  const missing = missingFrom(closest);
  if (missing.length === 0) return closest;
  const cause = closest.line
    ? `The header on line ${closest.line} has no column for ${missing.join(' or ')}.`
    : 'No header row was found.';
  throw new OperatorError(
    `${cause} The file must be CSV, with a header such as: name,latitude,longitude,depth`,
  );
}
