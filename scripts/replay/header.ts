import { type Options, parse } from 'csv-parse/sync';

export const SENSOR_COLUMNS = ['t', 'gx', 'gy', 'gz', 'ax', 'ay', 'az'] as const;

const DELIMITERS = [',', ';', '\t', '|', ' '];
/** Titles and notes may precede the header. */
const MAX_HEADER_ROW = 100;

export interface Header {
  line: number;
  /** Trimmed and in lower case. */
  columnNames: string[];
  /** Parser options that read the rows below the header. */
  bodyOptions: Options;
}

function listMissingColumns({ columnNames }: Header): string[] {
  return SENSOR_COLUMNS.filter((name) => !columnNames.includes(name));
}

function listCandidates(content: Buffer, delimiter: string): Header[] {
  const options: Options = {
    bom: true,
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
  };
  return parse(content, { ...options, to: MAX_HEADER_ROW }).map((cells, rowIndex) => ({
    line: rowIndex + 1,
    // NumPy writes "# " before the header.
    columnNames: cells.map((cell) => cell.replace(/^[#"\s]+|["\s]+$/g, '').toLowerCase()),
    bodyOptions: { ...options, from: rowIndex + 2 },
  }));
}

function findBestCandidate(content: Buffer): Header | undefined {
  const incomplete: Header[] = [];
  for (const delimiter of DELIMITERS) {
    const candidates = listCandidates(content, delimiter);
    const complete = candidates.find((candidate) => listMissingColumns(candidate).length === 0);
    if (complete) {
      return complete;
    }
    incomplete.push(...candidates);
  }
  return incomplete.sort(
    (first, second) => listMissingColumns(first).length - listMissingColumns(second).length,
  )[0];
}

/** Finds the row and the delimiter that give the sensor columns, or throws. */
export function findHeader(content: Buffer): Header {
  const header = findBestCandidate(content);
  const requirement = `A recording needs the columns ${SENSOR_COLUMNS.join(',')}.`;
  if (!header) {
    throw new Error(`the file is empty. ${requirement}`);
  }
  const { columnNames, line } = header;
  const missingColumns = listMissingColumns(header);
  if (missingColumns.length > 0) {
    throw new Error(`line ${line}: the header lacks ${missingColumns.join(',')}. ${requirement}`);
  }
  const duplicate = SENSOR_COLUMNS.find(
    (name) => columnNames.indexOf(name) !== columnNames.lastIndexOf(name),
  );
  if (duplicate) {
    throw new Error(`line ${line}: the header has the column ${duplicate} more than once.`);
  }
  return header;
}
