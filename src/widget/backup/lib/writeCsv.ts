import dayjs from 'dayjs';
import { BYTE_ORDER_MARK, unparse } from 'papaparse';

import { getCountFromTally } from '~/entity/draft';
import { calculateDifference } from '~/entity/tally';
import {
  buildFileName,
  formatFace,
  formatLocalDay,
  getFaceId,
  type ProgressListener,
} from '~/shared/lib';
import type { Services } from '~/shared/services';
import type { Entry, Face } from '~/shared/types';

import { readAllEntries } from './readAllEntries';
import type { WrittenFile } from './writeBackup';

type Cell = string | number | null;

interface Column {
  header: string;
  getCell: (entry: Entry, quantities: Record<string, number>) => Cell;
}

/** Text that a spreadsheet would run as a formula. */
const FORMULA_PATTERN = /^[=+\-@]/;
/** Text that a spreadsheet would convert to a number, a date or a time, such as "007" or "1/2". */
const NUMERIC_PATTERN = /^\d[\d\s.,:/%e+-]*$/i;

/** Prefixes an apostrophe where a spreadsheet would not keep `text` as text. */
function protectText(text: string): string {
  return FORMULA_PATTERN.test(text) || NUMERIC_PATTERN.test(text) ? `'${text}` : text;
}

function buildColumns(faces: Face[]): Column[] {
  return [
    { header: 'Date', getCell: (entry) => formatLocalDay(entry.countedAt) },
    { header: 'Time', getCell: (entry) => dayjs(entry.countedAt).format('HH:mm') },
    { header: 'Title', getCell: (entry) => protectText(entry.title) },
    { header: 'Description', getCell: (entry) => protectText(entry.description ?? '') },
    ...faces.map<Column>((face) => ({
      header: formatFace(face),
      getCell: (_entry, quantities) => quantities[getFaceId(face)] ?? 0,
    })),
    { header: 'Notes', getCell: (entry) => entry.notesCount },
    { header: 'Coins', getCell: (entry) => entry.coinsCount },
    { header: 'Total', getCell: (entry) => entry.denomTotal },
    { header: 'Plus', getCell: (entry) => entry.plusAmount },
    { header: 'Minus', getCell: (entry) => entry.minusAmount },
    { header: 'Tallyed', getCell: (entry) => entry.tallyedTotal },
    { header: 'Expected', getCell: (entry) => entry.expectedAmount },
    { header: 'Difference', getCell: calculateDifference },
  ];
}

/** Streams every entry to a CSV file in the cache, oldest first. */
export async function writeCsv(
  { files, entries }: Pick<Services, 'files' | 'entries'>,
  onProgress: ProgressListener,
): Promise<WrittenFile> {
  const columns = buildColumns(await entries.listFaces());
  const name = buildFileName('counts', new Date(), 'csv');
  const file = files.createFile(name);

  function appendRows(rows: Cell[][]): void {
    file.appendText(`${unparse(rows)}\r\n`);
  }

  function buildRow(entry: Entry): Cell[] {
    const { quantities } = getCountFromTally(entry);
    return columns.map((column) => column.getCell(entry, quantities));
  }

  // Without the byte-order mark, Excel does not read the file as UTF-8.
  file.appendText(BYTE_ORDER_MARK);
  appendRows([columns.map((column) => column.header)]);
  const entryCount = await readAllEntries(
    entries,
    (batch) => appendRows(batch.map(buildRow)),
    onProgress,
  );

  return { uri: file.uri, name, entryCount };
}
