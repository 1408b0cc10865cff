import { useEffect } from 'react';

import { useLanguage, useTheme } from '../../../hooks';

/** Declares the theme and the language to the browser, for its scroll bars and screen readers. */
export function useSystemAppearance() {
  const { isDark } = useTheme();
  const language = useLanguage();
  useEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = isDark ? 'dark' : 'light';
  }, [isDark, language]);
}
