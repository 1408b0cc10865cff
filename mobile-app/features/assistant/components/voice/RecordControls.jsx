import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Mic from 'lucide-react-native/icons/mic';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, Stack, Touchable } from '../../../../components';
import { createThemedStyles, playSelectionHaptic, useTheme } from '../../../../hooks';

const MIN_HOLD_MS = 350;
const CANCEL_DISTANCE = 70;
const BUTTON_SIZE = 88;
// The press must stay active wherever the finger slides.
const PRESS_RETENTION_OFFSET = 1000;

const MODE_ICONS = { idle: Mic, holding: Mic, cancelling: X, handsFree: ArrowUp };

/** Hold to record and slide left to cancel, or tap to start and tap again to send. */
export function RecordControls({ recorder, disabled }) {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const { colors } = useTheme();
  const { isRecording, startRecording, finishRecording, cancelRecording } = recorder;
  const pressRef = useRef(null);
  const [pressMode, setPressMode] = useState(null);
  const mode = isRecording ? (pressMode ?? 'handsFree') : 'idle';
  const Icon = MODE_ICONS[mode];

  function handlePressIn({ nativeEvent }) {
    if (isRecording) return;
    pressRef.current = { startX: nativeEvent.pageX, startTime: Date.now(), isCancelling: false };
    setPressMode('holding');
    startRecording();
  }

  function handlePressMove({ nativeEvent }) {
    const press = pressRef.current;
    if (!press) return;
    press.isCancelling = press.startX - nativeEvent.pageX > CANCEL_DISTANCE;
    setPressMode(press.isCancelling ? 'cancelling' : 'holding');
  }

  function handlePressOut() {
    const press = pressRef.current;
    pressRef.current = null;
    setPressMode(null);
    if (press?.isCancelling) cancelRecording();
    else if (!press || Date.now() - press.startTime >= MIN_HOLD_MS) finishRecording();
  }

  return (
    <Stack gap="xs" align="center">
      <AppText
        aria-live="polite"
        variant="label"
        align="center"
        tone={mode === 'cancelling' ? 'expense' : 'secondary'}
        style={styles.hint}
      >
        {t(`voice.hints.${mode}`)}
      </AppText>
      <Touchable
        aria-label={t(mode === 'handsFree' ? 'voice.stop' : 'voice.hints.idle')}
        disabled={disabled}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        delayLongPress={MIN_HOLD_MS}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={isRecording ? finishRecording : startRecording}
        onPressIn={handlePressIn}
        onPressMove={handlePressMove}
        onLongPress={() => playSelectionHaptic()}
        onPressOut={handlePressOut}
        style={[
          styles.halo,
          mode === 'cancelling' && styles.cancellingHalo,
          disabled && styles.disabled,
        ]}
      >
        <View style={[styles.button, mode === 'cancelling' && styles.cancellingButton]}>
          <Icon size={36} color={colors.onPrimary} />
        </View>
      </Touchable>
      <Button
        size="small"
        variant="text"
        label={t(isRecording ? 'common:actions.cancel' : 'voice.start')}
        disabled={disabled}
        onPress={isRecording ? cancelRecording : startRecording}
      />
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  hint: { marginVertical: spacing.sm, userSelect: 'none' },
  halo: { padding: 12, borderRadius: radii.pill, backgroundColor: colors.primaryTint },
  cancellingHalo: { backgroundColor: colors.expenseTint },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.lg,
    // A touch that starts on the icon would be lost when the icon is replaced.
    pointerEvents: 'none',
  },
  cancellingButton: { backgroundColor: colors.expense },
  disabled: { opacity: 0.4 },
}));
