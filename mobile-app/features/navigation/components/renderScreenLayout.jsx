import { ScreenErrorBoundary } from '../../sync';

/** The `screenLayout` of every navigator: a screen that throws leaves the other screens usable. */
export function renderScreenLayout({ children }) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
