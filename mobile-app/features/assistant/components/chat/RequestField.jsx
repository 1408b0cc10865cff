import { LIMITS } from '@kinpurse/domain';
import { router } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { IconButton, TextField } from '../../../../components';
import { createThemedStyles, useTheme } from '../../../../hooks';
import { useAvailability } from '../../hooks/useAvailability';
import { sendText, useTurns } from '../../services/conversationStore';

/** The input that sends a request. Its button opens Voice while it is empty. */
export function RequestField({ value, onChange, onSent, ...textFieldProps }) {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const { colors } = useTheme();
  const { isAvailable } = useAvailability();
  // Voice takes the position of Send, and must ignore the second tap of a double tap.
  const isSending = useTurns().at(-1)?.status === 'pending';
  const text = value.trim();

  function submitRequest() {
    if (!text || !isAvailable) return;
    sendText(text);
    onChange('');
    onSent?.();
  }

  const button = text ? (
    <IconButton
      icon={ArrowUp}
      variant="filled"
      label={t('field.send')}
      disabled={!isAvailable}
      onPress={submitRequest}
    />
  ) : (
    <IconButton
      icon={Mic}
      variant="tinted"
      tone="primary"
      label={t('voice.title')}
      disabled={!isAvailable || isSending}
      onPress={() => router.navigate('/voice')}
    />
  );

  return (
    <TextField
      label={t('field.label')}
      isLabelHidden
      placeholder={t('field.placeholder')}
      value={value}
      onChange={onChange}
      disabled={!isAvailable}
      maxLength={LIMITS.assistantRequestLength}
      enterKeyHint="send"
      autoComplete="off"
      onSubmitEditing={submitRequest}
      boxStyle={styles.box}
      leading={<Sparkles size={20} color={colors.primaryText} style={styles.icon} />}
      trailing={button}
      {...textFieldProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  box: {
    minHeight: 56,
    paddingLeft: 16,
    paddingRight: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.sm,
  },
  icon: { flexShrink: 0 },
}));
