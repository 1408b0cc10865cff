import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Card, KeyboardSafeView, Logo, Stack } from '../../../components';
import { createThemedStyles, useTheme } from '../../../hooks';

/** The brand on the violet gradient, above a card that holds `children`. */
export function SignInFrame({ footer, children }) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const safePadding = {
    paddingTop: insets.top + spacing.lg,
    paddingBottom: insets.bottom + spacing.lg,
  };

  return (
    <LinearGradient colors={colors.gradient} start={[0, 1]} end={[0.4, 0]} style={styles.fill}>
      <StatusBar style="light" />
      <KeyboardSafeView bottomInset={insets.bottom} style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, safePadding]}
        >
          <Stack gap="xs" align="center">
            <View style={styles.logo}>
              <Logo size={72} />
            </View>
            <AppText role="heading" variant="title" tone="onGradient">
              Kinpurse
            </AppText>
            <AppText tone="onGradient" align="center">
              {t('tagline')}
            </AppText>
          </Stack>
          <Card style={styles.card}>{children}</Card>
          {footer}
        </ScrollView>
      </KeyboardSafeView>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles(({ shadows, spacing }) => ({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
  },
  logo: { marginBottom: spacing.sm },
  card: { gap: spacing.md, padding: 20, boxShadow: shadows.lg },
}));
