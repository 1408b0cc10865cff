import { useTranslation } from 'react-i18next';

import { AppText, Card, ListRow, OnlineButton, Screen, Section } from '../../../components';
import { ExportButton } from './ExportButton';

/**
 * A screen that lists what a deletion does, and offers an export before it.
 * @param {{ icon, tone?: string, textKey: string }[]} props.effects
 */
export function DeletionReview({ title, effects, isPending, onDelete, children, ...screenProps }) {
  const { t } = useTranslation('members');
  return (
    <Screen
      title={title}
      {...screenProps}
      footer={
        <OnlineButton variant="danger" label={title} isLoading={isPending} onPress={onDelete} />
      }
    >
      {children}
      <Card>
        <AppText variant="bodySmall" tone="secondary">
          {t('deletion.exportFirst')}
        </AppText>
        <ExportButton label={t('exportData')} disabled={isPending} />
      </Card>
      <Section title={t('deletion.effects')}>
        <Card variant="list">
          {effects.map(({ textKey, ...iconProps }) => (
            <ListRow
              key={textKey}
              title={t(`${textKey}.title`)}
              titleLineCount={3}
              subtitle={t(`${textKey}.text`)}
              {...iconProps}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
