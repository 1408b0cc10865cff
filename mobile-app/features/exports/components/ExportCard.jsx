import Share from 'lucide-react-native/icons/share';
import { useTransition } from 'react';

import { AppText, Button, Card, IconCircle, Row } from '../../../components';
import { showErrorToast } from '../../../hooks';
import { useIsCollectionLoaded } from '../../../services';

/** One export format. `children` are its options, and `buttonProps` go to its button. */
export function ExportCard({
  icon,
  tone,
  title,
  description,
  onExport,
  disabled,
  children,
  ...buttonProps
}) {
  const isHistoryLoaded = useIsCollectionLoaded('transactions');
  const [isExporting, startExport] = useTransition();
  return (
    <Card>
      <Row gap={12}>
        <IconCircle icon={icon} tone={tone} />
        <AppText role="heading" aria-level={2} variant="subheading" style={{ flex: 1 }}>
          {title}
        </AppText>
      </Row>
      <AppText variant="bodySmall" tone="secondary">
        {description}
      </AppText>
      {children}
      <Button
        icon={Share}
        isLoading={isExporting}
        disabled={disabled || !isHistoryLoaded}
        onPress={() => startExport(() => onExport().catch(showErrorToast))}
        {...buttonProps}
      />
    </Card>
  );
}
