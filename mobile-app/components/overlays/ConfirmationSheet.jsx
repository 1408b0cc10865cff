import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { resolveConfirmation } from '../../context/confirmationStore';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { useLayer } from './layerStore';
import { SheetModal } from './SheetModal';
import { useOpenValue } from './useOpenValue';

const handleCancel = () => resolveConfirmation(false);
const handleConfirm = () => resolveConfirmation(true);

export function ConfirmationSheet({ request }) {
  const { t } = useTranslation('common');
  const isOpen = request !== null;
  const { isPresented } = useLayer({ isOpen, hostsOverlays: false });
  const visibleRequest = useOpenValue(request, isOpen);
  if (!isPresented) return null;

  const { title, message, confirmLabel, cancelLabel, isDestructive } = visibleRequest;
  return (
    <SheetModal title={title} isOpen={isOpen} canDragToClose onRequestClose={handleCancel}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {Boolean(message) && (
          <AppText tone="secondary" style={styles.message}>
            {message}
          </AppText>
        )}
        <Button
          label={confirmLabel ?? t('actions.confirm')}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={handleConfirm}
        />
        <Button
          label={cancelLabel ?? t('actions.cancel')}
          variant="outline"
          onPress={handleCancel}
        />
      </ScrollView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
  message: { marginBottom: spacing.md },
});
