import { useContext } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { TabScreenContext } from '../../context/TabScreenContext';
import { createThemedStyles, useBottomClearance } from '../../hooks';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { KeyboardSafeView } from './KeyboardSafeView';
import { ScreenHeader } from './ScreenHeader';

const FOOTER_PADDING = 12;
// The iOS decimal keypad has no key that closes it.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'ios' ? 'on-drag' : 'none';

/**
 * The frame of every screen: safe areas, header, Offline banner, content and footer.
 * @param props.title Omit it for a screen without a header.
 * @param props.leading 'back', 'close', 'menu' or 'none'. The default is 'menu' in a tab, else 'back'.
 * @param props.onBack Replaces `navigateBack`.
 * @param props.actions IconButtons at the end of the header.
 * @param props.scroll True pads the content and separates children by 16 points. False leaves it
 *   unpadded for a list, which takes its bottom padding from `useBottomClearance`.
 * @param props.footer Stays above the keyboard, the tab bar and the home bar.
 */
export function Screen({
  title,
  subtitle,
  leading,
  onBack,
  actions,
  scroll = true,
  scrollRef,
  footer,
  contentStyle,
  testID,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(TabScreenContext) !== null;
  const bottomClearance = useBottomClearance();
  const obscuredHeight = bottomClearance - spacing.lg;

  return (
    <KeyboardSafeView
      bottomInset={obscuredHeight}
      testID={testID}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {title != null && (
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          leading={leading ?? (isTabScreen ? 'menu' : 'back')}
          onBack={onBack}
          actions={actions}
        />
      )}
      <OfflineBanner />
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={KEYBOARD_DISMISS_MODE}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? spacing.md : bottomClearance },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: obscuredHeight + FOOTER_PADDING }]}>
          {footer}
        </View>
      )}
    </KeyboardSafeView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  fixedContent: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: FOOTER_PADDING,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
