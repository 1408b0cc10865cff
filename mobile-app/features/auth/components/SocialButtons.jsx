import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, Divider, Notice, Row, Stack } from '../../../components';
import { useServices } from '../../../hooks';
import { signInWithProvider } from '../../../services';
import { requiresLinking } from '../services/providerLinking';
import { PROVIDER_LOGOS } from './ProviderLogos';

export function SocialButtons({ onLinkingRequired }) {
  const { t } = useTranslation('auth');
  const { socialProviders } = useServices();
  const [pendingProviderId, setPendingProviderId] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  if (socialProviders.length === 0) return null;

  async function handlePress(provider) {
    setHasFailed(false);
    setPendingProviderId(provider.id);
    try {
      await signInWithProvider(provider);
    } catch (error) {
      if (requiresLinking(error)) await onLinkingRequired(error);
      else setHasFailed(true);
    } finally {
      setPendingProviderId(null);
    }
  }

  return (
    <Stack gap={12}>
      <Row gap="md">
        <Divider style={styles.divider} />
        <AppText variant="bodySmall" tone="muted">
          {t('social.divider')}
        </AppText>
        <Divider style={styles.divider} />
      </Row>
      {socialProviders.map((provider) => (
        <Button
          key={provider.id}
          variant="outline"
          icon={PROVIDER_LOGOS[provider.id]}
          label={t(`social.${provider.id}`)}
          isLoading={pendingProviderId === provider.id}
          disabled={pendingProviderId !== null && pendingProviderId !== provider.id}
          onPress={() => handlePress(provider)}
        />
      ))}
      {hasFailed && <Notice tone="expense" message={t('errors.providerFailed')} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ divider: { flex: 1 } });
