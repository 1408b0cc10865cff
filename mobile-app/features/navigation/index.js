export { DrawerLayout } from './layouts/DrawerLayout';
export { HouseholdLayout } from './layouts/HouseholdLayout';
export { RootLayout } from './layouts/RootLayout';
export { TabsLayout } from './layouts/TabsLayout';
export { NotFoundScreen } from './screens/NotFoundScreen';
