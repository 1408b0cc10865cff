import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, Screen } from '../../../components';
import { Turn } from '../components/chat/Turn';
import { UnavailableNotice } from '../components/UnavailableNotice';
import { LevelMeter } from '../components/voice/LevelMeter';
import { RecordControls } from '../components/voice/RecordControls';
import { VoiceUnavailable } from '../components/voice/VoiceUnavailable';
import { useAvailability } from '../hooks/useAvailability';
import { useVoiceAccess } from '../hooks/useVoiceAccess';
import { useVoiceRecorder } from '../hooks/useVoiceRecorder';
import { sendRecording, useTurns } from '../services/conversationStore';

function RecorderScreen({ hasPermission }) {
  const { t } = useTranslation('assistant');
  const { isAvailable } = useAvailability();
  const [turnId, setTurnId] = useState(null);
  const turn = useTurns().find(({ id }) => id === turnId);
  const recorder = useVoiceRecorder({
    onRecorded: (recording) => setTurnId(sendRecording(recording)),
  });
  const canStart = hasPermission && isAvailable && turn?.status !== 'pending';

  function startRecording() {
    setTurnId(null);
    recorder.startRecording();
  }

  function renderContent() {
    if (recorder.isRecording)
      return <LevelMeter levels={recorder.levels} durationMs={recorder.durationMs} />;
    if (turn) return <Turn turn={turn} opensReview />;
    return (
      <EmptyState
        icon={AudioLines}
        title={t('voice.promptTitle')}
        message={t('voice.promptMessage')}
      />
    );
  }

  return (
    <Screen
      title={t('voice.title')}
      actions={
        <IconButton
          icon={Keyboard}
          label={t('voice.manualEntry')}
          onPress={() => router.replace('/transaction/new')}
        />
      }
      footer={
        <RecordControls
          recorder={{ ...recorder, startRecording }}
          disabled={!canStart && !recorder.isRecording}
        />
      }
    >
      <UnavailableNotice />
      {renderContent()}
    </Screen>
  );
}

export function VoiceScreen() {
  const { t } = useTranslation('assistant');
  const access = useVoiceAccess();
  if (access === 'pending' || access === 'granted')
    return <RecorderScreen hasPermission={access === 'granted'} />;
  return (
    <Screen title={t('voice.title')}>
      <VoiceUnavailable access={access} />
    </Screen>
  );
}
