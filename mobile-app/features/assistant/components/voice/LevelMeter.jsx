import { View } from 'react-native';

import { AppText, Row, Stack } from '../../../../components';
import { createThemedStyles } from '../../../../hooks';
import { MAX_DURATION_MS } from '../../hooks/useVoiceRecorder';

const MIN_BAR_HEIGHT = 5;
const MAX_BAR_HEIGHT = 88;
const WARNING_REMAINING_MS = 10_000;

function formatDuration(durationMs) {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The recent input `levels`, each from 0 to 1, above the timer. */
export function LevelMeter({ levels, durationMs }) {
  const styles = useStyles();
  const isNearLimit = MAX_DURATION_MS - durationMs <= WARNING_REMAINING_MS;
  return (
    <Stack flex={1} align="center" justify="center">
      <Row gap="xs" aria-hidden style={styles.bars}>
        {levels.map((level, index) => (
          <View
            key={index}
            style={[styles.bar, { height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT) }]}
          />
        ))}
      </Row>
      <AppText
        role="timer"
        variant="title"
        tone={isNearLimit ? 'expense' : 'default'}
        style={styles.timer}
      >
        {formatDuration(durationMs)}
        <AppText tone="muted">{` / ${formatDuration(MAX_DURATION_MS)}`}</AppText>
      </AppText>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  bars: { height: MAX_BAR_HEIGHT },
  bar: { width: MIN_BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.primary },
  timer: { fontVariant: ['tabular-nums'] },
}));
