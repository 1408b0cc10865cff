import { toLocalDate } from '@kinpurse/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { replicaStore } from './stores';

const DATE_CHECK_INTERVAL_MS = 30_000;

const dateListeners = new Set();
let stopDateChecks = null;

function startDateChecks() {
  const notifyListeners = () => dateListeners.forEach((listener) => listener());
  const intervalId = setInterval(notifyListeners, DATE_CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', notifyListeners);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

function subscribeToDate(listener) {
  if (dateListeners.size === 0) stopDateChecks = startDateChecks();
  dateListeners.add(listener);
  return () => {
    dateListeners.delete(listener);
    if (dateListeners.size === 0) stopDateChecks();
  };
}

/** Returns the date on the device's own calendar. */
export const getToday = () => toLocalDate(Date.now());

export const useToday = () => useSyncExternalStore(subscribeToDate, getToday);

/** Returns the server's time in epoch milliseconds, from the last measured clock offset. */
export const getCorrectedTime = () => Date.now() + replicaStore.getState().metadata.clockOffsetMs;
