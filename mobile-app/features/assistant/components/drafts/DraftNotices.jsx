import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { AppText, Badge, Notice, Row } from '../../../../components';
import { useIsOnline } from '../../../../services';

export function FlagNotice({ messages }) {
  return messages.length > 0 && <Notice tone="warning" message={messages.join(' ')} />;
}

/** The outcome of a draft that is no longer pending. One still stored as pending has expired. */
export function OutcomeBadge({ draft: { status } }) {
  const { t } = useTranslation('assistant');
  const label = t(`drafts.statuses.${status === 'pending' ? 'expired' : status}`);
  return (
    <Row>
      {status === 'confirmed' ? (
        <Badge tone="income" icon={Check} label={label} />
      ) : (
        <Badge label={label} />
      )}
    </Row>
  );
}

export function OfflineHint() {
  const { t } = useTranslation('assistant');
  if (useIsOnline()) return null;
  return (
    <AppText variant="caption" tone="muted" align="center">
      {t('drafts.offline')}
    </AppText>
  );
}
