import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';
import { atom } from 'jotai';

import type { Unsubscribe } from '@link/transport';
import type { NetworkState } from '@shell/services';

import { servicesAtom } from './store';

/** Also catches a changed time zone and a phone that slept through midnight. */
const MAX_DATE_CHECK_INTERVAL_MS = 10_000;

/** Optimistic until the first report, so that no offline banner flashes at start-up. */
export const networkAtom = atom<NetworkState>({ route: 'lan', hasInternet: true });
export const networkRouteAtom = atom((get) => get(networkAtom).route);
export const hasInternetAtom = atom((get) => get(networkAtom).hasInternet);

export const isForegroundAtom = atom(true);

/** The phone's local date, yyyy-MM-dd. */
export const localDateAtom = atom('');

export const refreshLocalDateAtom = atom(null, (get, set) => {
  const localDate = lightFormat(get(servicesAtom).clock.getDate(), 'yyyy-MM-dd');
  set(localDateAtom, localDate);
  return localDate;
});

export const watchLocalDateAtom = atom(null, (get, set): Unsubscribe => {
  const { clock } = get(servicesAtom);
  let cancelTimer: Unsubscribe;
  function refreshDate(): void {
    set(refreshLocalDateAtom);
    const now = clock.getDate();
    const untilMidnightMs = startOfDay(addDays(now, 1)).getTime() - now.getTime();
    cancelTimer = clock.setTimeout(
      refreshDate,
      Math.min(untilMidnightMs, MAX_DATE_CHECK_INTERVAL_MS),
    );
  }
  refreshDate();
  return () => cancelTimer();
});
