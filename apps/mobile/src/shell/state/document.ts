import { atom } from 'jotai';

import type { AppDocument } from '@shell/document/schema';
import { DOCUMENT_KEY } from '@shell/storage/keys';

import { runtimeAtom } from './store';

/** Debounces the writes of sliders and text fields, which change the document on every event. */
export const EDIT_WRITE_DELAY_MS = 300;

export type LoadFailure = 'readError' | 'invalid' | 'newerVersion';

export const documentStateAtom = atom<AppDocument | 'loading' | LoadFailure>('loading');

export const loadStatusAtom = atom((get) => {
  const state = get(documentStateAtom);
  return typeof state === 'string' ? state : 'ready';
});

/** Throws unless loaded, so nothing can overwrite a document that could not be read. */
export const documentAtom = atom((get) => {
  const state = get(documentStateAtom);
  if (typeof state === 'string') {
    throw new Error(`The document is not loaded: its state is "${state}".`);
  }
  return state;
});

export const computersAtom = atom((get) => get(documentAtom).computers);
export const takesAtom = atom((get) => get(documentAtom).takes);
export const walletAtom = atom((get) => get(documentAtom).wallet);
export const seatsAtom = atom((get) => get(documentAtom).seats);

/** Applies `change` at once and stores the result. `writeDelayMs` debounces the write. */
export const updateDocumentAtom = atom(
  null,
  (get, set, change: (document: AppDocument) => AppDocument, writeDelayMs?: number) => {
    const document = change(get(documentAtom));
    set(documentStateAtom, document);
    const { storageQueue } = get(runtimeAtom);
    storageQueue.write(DOCUMENT_KEY, () => JSON.stringify(document), writeDelayMs);
  },
);
