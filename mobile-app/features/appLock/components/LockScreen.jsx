import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { useTranslation } from 'react-i18next';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { AppText, Button, Logo } from '../../../components';
import { createThemedStyles, getErrorMessage } from '../../../hooks';

/** Covers the app, including any open sheet, which is a native modal. */
export function LockScreen({ error, onUnlock }) {
  const { t } = useTranslation('appLock');
  const styles = useStyles();
  const content = (
    <View style={styles.screen}>
      <Logo size={88} />
      <AppText role="heading" variant="heading" align="center">
        {t('title')}
      </AppText>
      <AppText tone={error ? 'expense' : 'secondary'} align="center">
        {error ? getErrorMessage(error) : t('message')}
      </AppText>
      <Button icon={LockKeyholeOpen} label={t('unlock')} style={styles.button} onPress={onUnlock} />
    </View>
  );

  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {content}
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    backgroundColor: colors.page,
  },
  button: { minWidth: 200, marginTop: spacing.md },
}));
