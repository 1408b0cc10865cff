import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { confirmDiscard } from '../../hooks';
import { useLayer } from './layerStore';
import { OverlayHost } from './OverlayHost';
import { SheetModal } from './SheetModal';
import { useOpenValue } from './useOpenValue';

/**
 * A bottom sheet as tall as its content, which mounts only while it is open. A sheet that opens above
 * another must be rendered among that one's children.
 * @param props.onClose Called when the user dismisses the sheet; it must set `isOpen` to false.
 * @param props.isDirty Asks for confirmation before a dismissal.
 * @param props.isDismissible False ignores dismissals, for example during a save.
 * @param props.scroll True pads the content and separates children by 16 points. False gives an
 *   unpadded, full-height sheet for a list.
 * @param props.footer Stays below the scrolling content and above the keyboard.
 */
export function Sheet({
  isOpen = true,
  onClose,
  isDirty = false,
  isDismissible = true,
  scroll = true,
  testID,
  ...contentProps
}) {
  const { layerId, isPresented, isCovered } = useLayer({ isOpen, hostsOverlays: true });
  const { title, footer, children } = useOpenValue(contentProps, isOpen);
  if (!isPresented) return null;

  async function handleRequestClose() {
    if (isOpen && isDismissible && (!isDirty || (await confirmDiscard()))) onClose();
  }

  return (
    <SheetModal
      title={title}
      isOpen={isOpen}
      isCovered={isCovered}
      canDragToClose={isDismissible && !isDirty}
      fillsHeight={!scroll}
      overlay={<OverlayHost layerId={layerId} />}
      testID={testID}
      onRequestClose={handleRequestClose}
    >
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs },
  fixedContent: { flex: 1 },
  footer: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
});
