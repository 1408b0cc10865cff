import {
  createNavigatorFactory,
  NavigationContainer,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { render } from '@testing-library/react-native';

import { OverlayHost } from '../components/overlays/OverlayHost';
import { ServicesContext } from '../context/ServicesContext';
import { ThemeProvider } from '../context/ThemeContext';

function SingleScreenNavigator(props) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return <NavigationContent>{descriptors[state.routes[0].key].render()}</NavigationContent>;
}

const { Navigator, Screen } = createNavigatorFactory(SingleScreenNavigator)();

/**
 * Renders `element` as a focused screen with the theme, toasts and confirmations. A test that reads
 * data or navigates also mocks the `services` module or expo-router's `router`.
 * @param options.services What `useServices` returns.
 */
export function renderWithProviders(element, { services } = {}) {
  const providedServices = { socialProviders: [], ...services };
  function Providers({ children }) {
    return (
      <ServicesContext value={providedServices}>
        <ThemeProvider>
          <NavigationContainer>
            <Navigator>
              <Screen name="test">{() => children}</Screen>
            </Navigator>
            <OverlayHost />
          </NavigationContainer>
        </ThemeProvider>
      </ServicesContext>
    );
  }
  return render(element, { wrapper: Providers });
}
