import { useFocusEffect } from 'expo-router';
import { startTransition, useCallback, useState } from 'react';

/** Turns true, in a background render, once the screen is first shown. A preloaded one is not. */
export function useHasBeenFocused() {
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  useFocusEffect(useCallback(() => startTransition(() => setHasBeenFocused(true)), []));
  return hasBeenFocused;
}
