import { router } from 'expo-router';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { Button, EmptyState } from '../../../../components';

/** `access` is 'denied' or 'unconfigured'. */
export function VoiceUnavailable({ access }) {
  const { t } = useTranslation('assistant');
  return (
    <EmptyState
      icon={MicOff}
      title={t(`voice.${access}.title`)}
      message={t(`voice.${access}.message`)}
      action={{ label: t('voice.manualEntry'), onPress: () => router.replace('/transaction/new') }}
    >
      <Button
        variant="text"
        label={t('voice.typeInstead')}
        onPress={() => router.dismissTo('/assistant')}
      />
      {access === 'denied' && Platform.OS !== 'web' && (
        <Button
          variant="text"
          label={t('voice.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </EmptyState>
  );
}
