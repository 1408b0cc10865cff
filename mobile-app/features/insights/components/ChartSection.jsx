import { AppText, Card, ErrorState, Section, Skeleton } from '../../../components';
import { radii } from '../../../constants/theme';

const SKELETON_HEIGHT = 232;

/** A titled card that shows the error or the loading state of `query`, or else `renderContent(data)`. */
export function ChartSection({ title, description, query, renderContent }) {
  function renderBody() {
    if (query.error) return <ErrorState error={query.error} onRetry={query.retry} />;
    if (!query.data) return <Skeleton height={SKELETON_HEIGHT} radius={radii.control} />;
    return renderContent(query.data);
  }

  return (
    <Section title={title}>
      <Card>
        {description && (
          <AppText variant="bodySmall" tone="muted">
            {description}
          </AppText>
        )}
        {renderBody()}
      </Card>
    </Section>
  );
}
