import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { CsvError, parse, type Options } from 'csv-parse';
import { OperatorError } from '../platform/errors';
import { contains, encodeGeohash } from './geohash';
import { nameKey } from './names';
import { GERMANY } from './postcodes';
import { readHouseNumber, streetKey } from './street';
import { ADDRESS_CELL_LENGTH, type AddressRow } from './tables';

export type SkipReason = 'no street or house number' | 'no coordinates' | 'a point outside Germany';

export type FileRow = { line: number } & ({ address: AddressRow } | { skipped: SkipReason });

const REQUIRED = ['LON', 'LAT', 'NUMBER', 'STREET'] as const;
type Column = (typeof REQUIRED)[number] | 'CITY' | 'POSTCODE';

/** Spreadsheets put titles and empty rows above the header. */
const HEADER_WITHIN_LINES = 20;

interface Line {
  record: string[];
  info: { lines: number };
}

function readLines(path: string, options: Options): AsyncIterable<Line> {
  const parser = parse({
    bom: true,
    info: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
    max_record_size: 10_000,
    ...options,
  });
  // A failure to read reaches the caller through the parser, which the pipeline destroys with it.
  return pipeline(createReadStream(path), parser, () => {});
}

interface Header {
  delimiter: string;
  line: number;
  names: string[];
}

async function findHeader(path: string): Promise<Header> {
  for (const delimiter of [',', ';', '\t', '|']) {
    for await (const { record, info } of readLines(path, { delimiter, to_line: HEADER_WITHIN_LINES })) {
      const names = record.map((name) => name.trim().toUpperCase());
      if (REQUIRED.every((name) => names.includes(name))) return { delimiter, line: info.lines, names };
    }
  }
  throw new OperatorError(`The first ${HEADER_WITHIN_LINES} rows have no header with ${REQUIRED.join(', ')}.`);
}

/** What a spreadsheet makes of house numbers such as `1-3` or `12/1`. */
const DATE =
  /^\d{1,4}([./-])\d{1,2}\1\d{4}\b|^\d{4}-\d\d-\d\d|\b(?:jan|feb|m[äa]r|mrz|apr|ma[iy]|ju[nl]|aug|sep|o[kc]t|nov|de[zc])\b/i;

function readRow({ record, info: { lines: line } }: Line, { names }: Header): FileRow {
  const cell = (column: Column): string => record[names.indexOf(column)]?.trim() ?? '';
  const refusal = (column: Column, cause: string): OperatorError =>
    new OperatorError(`Row ${line}: ${column} ${JSON.stringify(cell(column))} ${cause}.`);
  const degrees = (column: Column): number => {
    const value = Number(cell(column).replace(',', '.'));
    if (!(Math.abs(value) <= 180)) throw refusal(column, 'is not in decimal degrees, such as 50.9413');
    return value;
  };

  // Empty cells at the end do no harm, unless decimal commas have split the coordinates and pushed them there.
  if (record.slice(names.length).some((extra) => extra.trim() || /^\d+$/.test(cell('LON')))) {
    throw new OperatorError(`Row ${line} has more cells than the header. Put quotes around cells with commas.`);
  }
  for (const column of ['STREET', 'CITY'] as const) {
    if (/[\0\uFFFD]/.test(cell(column))) throw refusal(column, 'is not UTF-8. Save the file as "CSV UTF-8"');
  }
  if (DATE.test(cell('NUMBER'))) throw refusal('NUMBER', 'has become a date. Open that column as text');

  const street = streetKey(cell('STREET'));
  const house = readHouseNumber(cell('NUMBER').replace(/[.,]0+$/, ''));
  if (!street || !house) return { line, skipped: 'no street or house number' };
  if (!cell('LAT') || !cell('LON')) return { line, skipped: 'no coordinates' };
  const geo = { lat: degrees('LAT'), lng: degrees('LON') };
  if (!contains(GERMANY, geo)) return { line, skipped: 'a point outside Germany' };

  // A spreadsheet takes a postcode for a number: it drops the leading zero, and may add separators.
  const digits = cell('POSTCODE').replace(/[.,]0{1,2}$|\D/g, '');
  const postcode = digits && digits.padStart(5, '0');
  const geohash = encodeGeohash(geo, ADDRESS_CELL_LENGTH);
  return { line, address: { street, cell: geohash, town: nameKey(cell('CITY')), postcode, ...house, ...geo } };
}

/** Streams a CSV file in the OpenAddresses layout. A refusal names the row and the cause. */
export async function* readAddressFile(path: string): AsyncGenerator<FileRow> {
  try {
    const header = await findHeader(path);
    for await (const line of readLines(path, { delimiter: header.delimiter })) {
      if (line.info.lines > header.line) yield readRow(line, header);
    }
  } catch (error) {
    if (error instanceof CsvError) throw new OperatorError(`Row ${error.lines} is not CSV: ${error.message}`);
    throw error instanceof Error && 'syscall' in error
      ? new OperatorError(`Cannot read ${path}: ${error.message}`)
      : error;
  }
}
