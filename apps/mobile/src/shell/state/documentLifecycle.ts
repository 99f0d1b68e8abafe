import { atom } from 'jotai';

import { TOKEN_SLOTS } from '@shell/document/computers';
import { createDocument, parseDocument } from '@shell/document/schema';
import { failInterruptedTakes } from '@shell/document/takes';
import type { KeyValueStore } from '@shell/services';
import { DOCUMENT_KEY, getBackupKey, getPairingTokenKey, PRO_TOKEN_KEY } from '@shell/storage/keys';

import { documentStateAtom, updateDocumentAtom } from './document';
import { flushWritesAtom, runtimeAtom, servicesAtom } from './store';

async function listBackupKeys(storage: KeyValueStore): Promise<string[]> {
  const keys: string[] = [];
  while ((await storage.getItem(getBackupKey(keys.length))) !== null) {
    keys.push(getBackupKey(keys.length));
  }
  return keys;
}

const resetDocumentAtom = atom(null, (get, set) => {
  set(documentStateAtom, createDocument(get(servicesAtom).identifiers.createUuid()));
});

export const loadDocumentAtom = atom(null, async (get, set) => {
  let text: string | null;
  try {
    text = await get(servicesAtom).storage.getItem(DOCUMENT_KEY);
  } catch {
    return set(documentStateAtom, 'readError');
  }
  if (text === null) {
    return set(resetDocumentAtom);
  }
  const document = parseDocument(text);
  set(documentStateAtom, document);
  if (typeof document !== 'string' && failInterruptedTakes(document) !== document) {
    set(updateDocumentAtom, failInterruptedTakes);
  }
});

/** Moves an unreadable document to a backup key. Rejects, changing nothing, if it cannot. */
export const replaceUnreadableDocumentAtom = atom(null, async (get, set) => {
  const { storage } = get(servicesAtom);
  const text = await storage.getItem(DOCUMENT_KEY);
  if (text !== null) {
    const backupKeys = await listBackupKeys(storage);
    await storage.setItem(getBackupKey(backupKeys.length), text);
    await storage.removeItem(DOCUMENT_KEY);
  }
  set(resetDocumentAtom);
});

/** A failed removal is reported and retried like any write. Rejects if nothing was erased. */
export const eraseStoredDataAtom = atom(null, async (get, set) => {
  const { services, storageQueue, secureQueue } = get(runtimeAtom);
  // Highest index first, so that an interrupted erase leaves the remaining backups listable.
  const backupKeys = (await listBackupKeys(services.storage)).reverse();
  for (const key of [PRO_TOKEN_KEY, ...TOKEN_SLOTS.map(getPairingTokenKey)]) {
    secureQueue.write(key, () => null);
  }
  for (const key of [...backupKeys, DOCUMENT_KEY]) {
    storageQueue.write(key, () => null);
  }
  set(resetDocumentAtom);
  await set(flushWritesAtom);
});
