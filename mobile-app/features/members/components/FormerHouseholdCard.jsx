import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Card, IconCircle, Row } from '../../../components';
import { useSession, useOutboxEntries } from '../../../services';
import { useConfirmedOperation } from '../hooks/useConfirmedOperation';
import { ExportButton } from './ExportButton';

/** Offers what the user still has from households that they left. Renders null if nothing. */
export function FormerHouseholdCard() {
  const { t } = useTranslation('members');
  const { user, workspaceId } = useSession();
  const unsentEntries = useOutboxEntries();
  const eraseAccounts = useConfirmedOperation('eraseFormerAccounts');
  const hasAccounts = user?.formerWorkspaceIds?.length > 0;
  const unsentCount = workspaceId ? 0 : unsentEntries.length;
  if (!hasAccounts && unsentCount === 0) return null;

  return (
    <Card>
      <Row gap={12}>
        <IconCircle icon={Archive} />
        <AppText role="heading" aria-level={2} variant="bodyStrong" style={{ flex: 1 }}>
          {t('former.title')}
        </AppText>
      </Row>
      {hasAccounts && (
        <AppText variant="bodySmall" tone="secondary">
          {t('former.accounts')}
        </AppText>
      )}
      {unsentCount > 0 && (
        <AppText variant="bodySmall" tone="secondary">
          {t('former.unsent', { count: unsentCount })}
        </AppText>
      )}
      <ExportButton label={t('exportData')} />
      {hasAccounts && (
        <Button
          variant="dangerText"
          size="small"
          label={t('former.erase')}
          isLoading={eraseAccounts.isPending}
          onPress={() => eraseAccounts.run()}
        />
      )}
    </Card>
  );
}
