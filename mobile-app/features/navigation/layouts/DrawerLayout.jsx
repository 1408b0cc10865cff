import { Drawer } from 'expo-router/drawer';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../../hooks';
import { DrawerPanel } from '../components/DrawerPanel';

const DRAWER_WIDTH = 280;

const renderDrawerContent = ({ navigation }) => <DrawerPanel navigation={navigation} />;

export function DrawerLayout() {
  const { t } = useTranslation('navigation');
  const { colors, radii } = useTheme();
  return (
    <Drawer
      drawerContent={renderDrawerContent}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        // An edge swipe conflicts with Android's back gesture.
        swipeEnabled: false,
        overlayColor: colors.backdrop,
        overlayAccessibilityLabel: t('drawer.close'),
        drawerStyle: {
          width: DRAWER_WIDTH,
          borderTopRightRadius: radii.card,
          borderBottomRightRadius: radii.card,
        },
      }}
    />
  );
}
