import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const DEFAULT_SETTINGS = {
  /** An ISO 639-1 code, or null to follow the device. */
  language: null,
  /** 'system', 'light' or 'dark'. */
  theme: 'system',
  hideAmounts: false,
  appLock: false,
  /** Days between a bill's reminder and its due date, or null for no reminders. */
  reminderLeadDays: null,
  lastAccountId: null,
  lastShoppingListId: null,
};

/** This device's persisted preferences. Call it with a selector. */
export const useSettings = create(
  persist(() => DEFAULT_SETTINGS, {
    name: 'kinpurse.settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const loadSettings = () => useSettings.persist.rehydrate();

export const getSettings = () => useSettings.getState();

export function updateSettings(changes) {
  useSettings.setState(changes);
}
