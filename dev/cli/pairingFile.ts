import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import type { TokenStore } from '../plugin/session/authenticator';

const fileSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ computerId: v.string(), tokens: v.array(v.tuple([v.string(), v.string()])) }),
);

function readPairings(filePath: string): v.InferOutput<typeof fileSchema> {
  if (!existsSync(filePath)) {
    return { computerId: randomUUID(), tokens: [] };
  }
  const result = v.safeParse(fileSchema, readFileSync(filePath, 'utf8'));
  if (!result.success) {
    throw new Error(`${filePath} is not a valid pairing file. Delete it and pair again.`);
  }
  return result.output;
}

/** Keeps the stand-in plugin's id and tokens across restarts. */
export class PairingFile implements TokenStore {
  readonly computerId: string;
  private readonly tokens: Map<string, string>;

  constructor(private readonly filePath: string) {
    const { computerId, tokens } = readPairings(filePath);
    this.computerId = computerId;
    this.tokens = new Map(tokens);
    this.writeFile();
  }

  get(phoneId: string): string | undefined {
    return this.tokens.get(phoneId);
  }

  set(phoneId: string, token: string): void {
    this.tokens.set(phoneId, token);
    this.writeFile();
  }

  clear(): void {
    this.tokens.clear();
    this.writeFile();
  }

  private writeFile(): void {
    const text = JSON.stringify({ computerId: this.computerId, tokens: [...this.tokens] });
    mkdirSync(path.dirname(this.filePath), { recursive: true });
    writeFileSync(this.filePath, text, { mode: 0o600 });
  }
}
