import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, HAS_NATIVE_ANIMATION_DRIVER, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { KeyboardSafeView } from '../layout/KeyboardSafeView';

const HEADER_HEIGHT = 72;
const ENTER_ANIMATION = { duration: durations.sheetInMs };
const EXIT_ANIMATION = { duration: durations.sheetOutMs };

// BottomSheet takes its handle as a component type, so the handle's props arrive through context.
const HeaderContext = createContext(null);

/**
 * A bottom sheet in a native modal, which keeps React context and provides the focus trap, Android
 * back and Escape. `overlay` is drawn above the sheet.
 */
export function SheetModal({
  title,
  isOpen,
  isCovered = false,
  canDragToClose,
  onRequestClose,
  fillsHeight,
  overlay,
  testID,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const topMargin = insets.top + spacing.lg;
  const windowHeight = useWindowDimensions().height;
  const [containerHeight, setContainerHeight] = useState(windowHeight - topMargin);
  const [backdropOpacity] = useState(() => new Animated.Value(0));
  const sheetRef = useRef(null);

  useEffect(() => {
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close(EXIT_ANIMATION);
    const fade = Animated.timing(backdropOpacity, {
      ...(isOpen ? ENTER_ANIMATION : EXIT_ANIMATION),
      toValue: isOpen ? 1 : 0,
      useNativeDriver: HAS_NATIVE_ANIMATION_DRIVER,
    });
    fade.start();
    return () => fade.stop();
  }, [backdropOpacity, isOpen]);

  const bodyStyle = {
    [fillsHeight ? 'height' : 'maxHeight']: containerHeight - HEADER_HEIGHT,
    paddingBottom: insets.bottom,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // On the web, a modal loses its dialog role while another covers it.
      aria-hidden={Platform.OS === 'web' && isCovered}
      testID={testID}
      onRequestClose={onRequestClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <Animated.View style={[styles.backdrop, { opacity: backdropOpacity }]}>
          <Pressable aria-hidden tabIndex={-1} style={styles.root} onPress={onRequestClose} />
        </Animated.View>
        <KeyboardSafeView bottomInset={insets.bottom} style={styles.column}>
          <View
            style={[styles.column, { marginTop: topMargin }]}
            onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}
          >
            <HeaderContext value={{ title, onRequestClose }}>
              <BottomSheet
                ref={sheetRef}
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                animationConfigs={ENTER_ANIMATION}
                enablePanDownToClose={canDragToClose}
                enableContentPanningGesture={false}
                enableOverDrag={false}
                // Removes the over-drag padding, which a browser scrolls into view on focus.
                overDragResistanceFactor={0}
                handleComponent={SheetHeader}
                backgroundComponent={SheetBackground}
                onClose={onRequestClose}
              >
                <BottomSheetView style={bodyStyle}>{children}</BottomSheetView>
              </BottomSheet>
            </HeaderContext>
          </View>
        </KeyboardSafeView>
        {/* Absorbs the second press of a double tap during the exit animation. */}
        {!isOpen && <View collapsable={false} style={StyleSheet.absoluteFill} />}
        {overlay}
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetHeader() {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { title, onRequestClose } = useContext(HeaderContext);
  return (
    <View style={styles.header}>
      <View style={styles.dragIndicator} />
      <AppText
        role="heading"
        aria-level={2}
        variant="subheading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.15}
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton icon={X} label={t('actions.close')} tone="secondary" onPress={onRequestClose} />
    </View>
  );
}

function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  root: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.backdrop },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: HEADER_HEIGHT,
    paddingTop: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  dragIndicator: {
    position: 'absolute',
    top: spacing.sm,
    left: '50%',
    width: 36,
    height: 4,
    marginLeft: -18,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  title: { flex: 1 },
}));
