import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, HideAmountsButton, Screen, Stack } from '../../../components';
import { useDiscardGuard, useStableCallback } from '../../../hooks';
import { Examples } from '../components/chat/Examples';
import { RequestField } from '../components/chat/RequestField';
import { Turn } from '../components/chat/Turn';
import { DraftsCard } from '../components/drafts/DraftsCard';
import { UnavailableNotice } from '../components/UnavailableNotice';
import { useAvailability } from '../hooks/useAvailability';
import { usePendingDrafts } from '../hooks/usePendingDrafts';
import { useTurns } from '../services/conversationStore';

/** A draft can sync before the reply that lists its id arrives. */
const isDraftOfTurn = (draft, turn) =>
  turn.status === 'pending' ? turn.text === draft.requestText : turn.draftIds.includes(draft.id);

export function AssistantScreen() {
  const { t } = useTranslation('assistant');
  const { isAvailable, statusText } = useAvailability();
  const turns = useTurns();
  const earlierDrafts = usePendingDrafts().filter(
    (draft) => !turns.some((turn) => isDraftOfTurn(draft, turn)),
  );
  const [text, setText] = useState('');
  const inputRef = useRef(null);
  const scrollRef = useRef(null);
  const revealedTurnRef = useRef(null);
  useDiscardGuard(text.trim() !== '');

  const fillExample = useStableCallback((example) => {
    setText(example);
    inputRef.current?.focus();
  });

  // Other layout changes, such as confirming an earlier draft, must not move the scroll position.
  function revealLatestTurn({ nativeEvent: { layout } }) {
    const turn = turns.at(-1);
    const previous = revealedTurnRef.current;
    revealedTurnRef.current = { turn, height: layout.height };
    if (previous?.turn !== turn || layout.height > previous.height)
      scrollRef.current?.scrollTo({ y: layout.y });
  }

  return (
    <Screen
      title={t('title')}
      subtitle={isAvailable ? statusText : undefined}
      actions={<HideAmountsButton />}
      scrollRef={scrollRef}
      testID="assistant-screen"
      footer={
        <>
          <UnavailableNotice />
          <RequestField ref={inputRef} value={text} onChange={setText} />
        </>
      }
    >
      <DraftsCard drafts={earlierDrafts} showsRequests />
      {turns.length === 0 && earlierDrafts.length === 0 && (
        <EmptyState
          icon={Sparkles}
          title={t('chat.welcomeTitle')}
          message={t('chat.welcomeMessage')}
          style={styles.welcome}
        />
      )}
      {turns.length === 0 && <Examples onSelect={isAvailable ? fillExample : undefined} />}
      {turns.map((turn) => (
        <Stack key={turn.id} onLayout={turn === turns.at(-1) ? revealLatestTurn : undefined}>
          <Turn turn={turn} onSelectExample={isAvailable ? fillExample : undefined} />
        </Stack>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ welcome: { paddingVertical: 8 } });
