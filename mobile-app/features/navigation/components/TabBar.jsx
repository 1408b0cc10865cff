import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { router, useFocusEffect } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, IconButton, Touchable } from '../../../components';
import { createThemedStyles, useTheme } from '../../../hooks';
import { TABS } from '../constants/destinations';
import { useTabPreloading } from '../hooks/useTabPreloading';

const ADD_BUTTON_SIZE = 48;
const DOUBLE_TAP_INTERVAL_MS = 500;

/** The floating tab bar. Add overlays a gap in the tab list, which may only contain tabs. */
export function TabBar({ state, navigation }) {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const { colors, isDark, sizes, spacing } = useTheme();
  const bottom = Math.max(useSafeAreaInsets().bottom, spacing.sm) + spacing.xs;
  useTabPreloading(navigation);

  function renderTab({ routeName, icon, labelKey }) {
    const route = state.routes.find(({ name }) => name === routeName);
    const isSelected = route === state.routes[state.index];
    function handlePress() {
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(routeName);
    }
    return (
      <Tab
        key={routeName}
        icon={icon}
        label={t(labelKey)}
        isSelected={isSelected}
        onPress={handlePress}
      />
    );
  }

  return (
    <>
      <LinearGradient
        colors={[`${colors.page}00`, colors.page]}
        locations={[0, 0.7]}
        style={[styles.scrim, { height: bottom + sizes.tabBar }]}
      />
      <View style={[styles.bar, { bottom }]}>
        <BlurView intensity={70} tint={isDark ? 'dark' : 'light'} style={styles.blur} />
        <View role="tablist" style={styles.tabs}>
          {TABS.slice(0, 2).map(renderTab)}
          <View style={styles.addButtonGap} />
          {TABS.slice(2).map(renderTab)}
        </View>
        <AddButton />
      </View>
    </>
  );
}

/** Add lies beneath a form's Save button, where the second tap of a double tap would land. */
function AddButton() {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const [isInert, setIsInert] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsInert(false), DOUBLE_TAP_INTERVAL_MS);
      return () => {
        clearTimeout(timer);
        setIsInert(true);
      };
    }, []),
  );
  return (
    <IconButton
      icon={Plus}
      iconSize={26}
      variant="filled"
      label={t('tabs.add')}
      style={[styles.addButton, isInert && styles.inert]}
      onPress={() => router.navigate('/transaction/new')}
    />
  );
}

function Tab({ icon: Icon, label, isSelected, onPress }) {
  const styles = useStyles();
  const tone = isSelected ? 'primary' : 'secondary';
  const { color } = useTheme().tones[tone];
  return (
    <Touchable role="tab" aria-selected={isSelected} style={styles.tab} onPress={onPress}>
      <View style={[styles.tabIcon, isSelected && styles.selectedTabIcon]}>
        <Icon size={20} color={color} />
      </View>
      <AppText
        variant="captionStrong"
        tone={tone}
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.tabLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  scrim: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: 12,
    right: 12,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: shadows.lg,
  },
  blur: { ...StyleSheet.absoluteFillObject, borderRadius: radii.pill, overflow: 'hidden' },
  tabs: {
    ...StyleSheet.absoluteFillObject,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    // Android's BlurView only tints by default, which would leave the content below legible.
    backgroundColor: Platform.OS === 'android' ? colors.card : colors.translucent,
  },
  tab: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center', gap: 1 },
  tabIcon: {
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selectedTabIcon: { backgroundColor: colors.primaryTint },
  // A long label may extend into the margins of its shorter neighbours.
  tabLabel: {
    width: 76,
    maxWidth: 76,
    fontSize: 10.5,
    lineHeight: 14,
    letterSpacing: -0.2,
    textAlign: 'center',
    pointerEvents: 'none',
  },
  addButtonGap: { width: ADD_BUTTON_SIZE + 12 },
  addButton: { width: ADD_BUTTON_SIZE, height: ADD_BUTTON_SIZE },
  inert: { pointerEvents: 'none' },
}));
