import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

import type { ImuSample, Quat } from '@motion/types';

import { findHeader } from './header';

const TRUTH_COLUMNS = ['qx', 'qy', 'qz', 'qw'];
const NUMBER_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
/** Not a bare "#" prefix, which would also match a spreadsheet's "#N/A". */
const COMMENT_PATTERN = /^#(\s|$)/;

export interface RecordingRow extends ImuSample {
  /** Sensor to world, Z up. Null unless the columns qx, qy, qz and qw all hold a number. */
  truth: Quat | null;
}

function parseNumber(text: string): number {
  return NUMBER_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
}

class RowParser {
  private hasDecimalPoint = false;
  private hasDecimalComma = false;

  constructor(private readonly columnNames: string[]) {}

  parseRow(cells: string[], line: number): RecordingRow {
    const columnCount = this.columnNames.length;
    if (cells.slice(columnCount).some((cell) => cell.trim() !== '')) {
      throw new Error(`line ${line}: ${cells.length} cells, but the header has ${columnCount}.`);
    }
    const read = (column: string): number => this.readSensorValue(cells, column, line);
    const truth = TRUTH_COLUMNS.map((column) => parseNumber(this.getCell(cells, column)));
    return {
      timeSec: read('t'),
      gyro: [read('gx'), read('gy'), read('gz')],
      accel: [read('ax'), read('ay'), read('az')],
      truth: truth.every(Number.isFinite) ? (truth as Quat) : null,
    };
  }

  private getCell(cells: string[], column: string): string {
    const index = this.columnNames.indexOf(column);
    return index < 0 ? '' : (cells[index]?.trim() ?? '');
  }

  private readSensorValue(cells: string[], column: string, line: number): number {
    const text = this.getCell(cells, column);
    const value = parseNumber(text);
    if (!Number.isFinite(value)) {
      const cause = text === '' ? 'the value is missing' : `"${text}" is not a finite number`;
      throw new Error(`line ${line}, column ${column}: ${cause}.`);
    }
    // With both marks in one file, "1,234" could be a thousands group.
    this.hasDecimalPoint ||= text.includes('.');
    this.hasDecimalComma ||= text.includes(',');
    if (this.hasDecimalPoint && this.hasDecimalComma) {
      throw new Error(
        `line ${line}, column ${column}: "${text}" has another decimal mark than earlier values. ` +
          'Use one decimal mark and no thousands separator.',
      );
    }
    return value;
  }
}

function isDataRow(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '') && !COMMENT_PATTERN.test(cells[0] ?? '');
}

/** Throws an error that names the line, the column and the cause. */
export function parseRecording(content: Buffer): RecordingRow[] {
  const { bodyOptions, columnNames, line: headerLine } = findHeader(content);
  const rowParser = new RowParser(columnNames);
  return parse(content, bodyOptions).flatMap((cells, index) =>
    isDataRow(cells) ? rowParser.parseRow(cells, headerLine + 1 + index) : [],
  );
}

export function readRecording(path: string): RecordingRow[] {
  return parseRecording(readFileSync(path));
}
