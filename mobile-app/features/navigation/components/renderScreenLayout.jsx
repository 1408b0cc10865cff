import { ScreenErrorBoundary } from '../../sync';
import { ScreenContainer } from './ScreenContainer';

/** The `screenLayout` of every navigator: a screen that throws leaves the other screens usable. */
export function renderScreenLayout({ children }) {
  return (
    <ScreenContainer>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </ScreenContainer>
  );
}
