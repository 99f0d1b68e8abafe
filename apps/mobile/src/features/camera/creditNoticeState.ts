import { atom } from 'jotai';

/** Lets the user rehearse with a clear picture. The next press of record brings the notice back. */
export const isCreditNoticeDismissedAtom = atom(false);
