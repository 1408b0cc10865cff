import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../../hooks';
import { useSyncStatus } from '../../services';
import { AppText } from '../display/AppText';

export function OfflineBanner() {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { colors } = useTheme();
  const { isOnline, pendingCount } = useSyncStatus();
  if (isOnline) return null;
  return (
    <View role="status" testID="offline-banner" style={styles.banner}>
      <CloudOff size={16} color={colors.warning} />
      <AppText variant="captionStrong" tone="warning">
        {t('offline.title')}
      </AppText>
      <AppText variant="caption" tone="secondary" align="right" style={styles.detail}>
        {pendingCount > 0 ? t('offline.pending', { count: pendingCount }) : t('offline.savedData')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.warningTint,
  },
  detail: { flex: 1 },
}));
