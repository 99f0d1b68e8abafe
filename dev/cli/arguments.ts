import { parseArgs } from 'node:util';

export interface DevOptions {
  startsApp: boolean;
  startsPlugin: boolean;
  /** Listens on every interface, so that a phone can connect. */
  isLan: boolean;
}

export function parseDevArguments(args: string[]): DevOptions {
  const { only, lan } = parseArgs({
    args,
    options: { only: { type: 'string' }, lan: { type: 'boolean', default: false } },
  }).values;
  if (only !== undefined && only !== 'app' && only !== 'plugin') {
    throw new Error(`--only must be "app" or "plugin", got "${only}"`);
  }
  return { startsApp: only !== 'plugin', startsPlugin: only !== 'app', isLan: lan };
}
