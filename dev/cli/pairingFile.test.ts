import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PairingFile } from './pairingFile';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'dollyhand-pairings-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

it('keeps the computer id and the tokens across a restart', () => {
  const filePath = path.join(directory, 'cache/pairings.json');
  const first = new PairingFile(filePath);
  first.set('phone-1', 'token-1');
  const second = new PairingFile(filePath);
  expect([second.computerId, second.get('phone-1')]).toEqual([first.computerId, 'token-1']);
});

it('names an invalid file and leaves it unchanged', () => {
  const filePath = path.join(directory, 'pairings.json');
  writeFileSync(filePath, '{');
  expect(() => new PairingFile(filePath)).toThrow(`${filePath} is not a valid pairing file`);
  expect(readFileSync(filePath, 'utf8')).toBe('{');
});
