import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Stack } from '../../../../components';
import { getErrorMessage } from '../../../../hooks';
import { useDocumentMap } from '../../../../services';
import { submitTurn } from '../../services/conversationStore';
import { DraftsCard } from '../drafts/DraftsCard';
import { ReportCard } from '../reports/ReportCard';
import { ReplyBubble, RequestBubble } from './Bubbles';
import { Examples } from './Examples';

// Sending the same request again would fail the same way.
const FINAL_REASONS = [
  'assistant.silence',
  'assistant.refused',
  'assistant.tooManyDrafts',
  'assistant.recordingTooLong',
  'assistant.voiceUnavailable',
  'assistant.quotaExceeded',
];

function FailureNotice({ turn }) {
  const { t } = useTranslation('assistant');
  const { reason } = turn.error;
  const action =
    reason === 'assistant.noAccount'
      ? { label: t('chat.addAccount'), onPress: () => router.navigate('/accounts/new') }
      : { label: t('common:actions.retry'), onPress: () => submitTurn(turn) };
  return (
    <Notice
      role="alert"
      tone="warning"
      message={getErrorMessage(turn.error)}
      action={!FINAL_REASONS.includes(reason) && action}
    />
  );
}

function Reply({ turn, opensReview, onSelectExample }) {
  const { t } = useTranslation('assistant');
  const draftsById = useDocumentMap('aiDrafts');
  const { status, draftIds, report } = turn;
  if (status === 'pending') return <ReplyBubble isLoading text={t('chat.pending')} />;
  if (status === 'failed') return <FailureNotice turn={turn} />;
  if (draftIds.length === 0 && !report) {
    return (
      <>
        <ReplyBubble text={t('chat.notUnderstood')} />
        <Examples onSelect={onSelectExample} />
      </>
    );
  }
  return (
    <>
      {report && <ReportCard report={report} />}
      <DraftsCard
        drafts={draftIds.map((id) => draftsById.get(id)).filter(Boolean)}
        opensReview={opensReview}
      />
    </>
  );
}

/** One request and its reply. `opensReview` opens Draft review when the reply is a single draft. */
export const Turn = memo(function Turn({ turn, ...replyProps }) {
  const { t } = useTranslation('assistant');
  return (
    <Stack gap={12}>
      <RequestBubble text={turn.text ?? t('voice.recordingLabel')} />
      <Stack gap={12} aria-live="polite">
        <Reply turn={turn} {...replyProps} />
      </Stack>
    </Stack>
  );
});
