import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../hooks';
import { EmptyState } from './EmptyState';

/** Replaces content that failed to load. `onRetry` adds a retry button. */
export function ErrorState({ error, onRetry, ...emptyStateProps }) {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      role="alert"
      icon={CircleAlert}
      tone="expense"
      title={t('states.errorTitle')}
      message={getErrorMessage(error)}
      action={onRetry && { label: t('actions.retry'), variant: 'secondary', onPress: onRetry }}
      {...emptyStateProps}
    />
  );
}
