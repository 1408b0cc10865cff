import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  CategoryIcon,
  IconCircle,
  ListRow,
  OptionSheet,
  PagedItems,
  Row,
} from '../../../../components';
import { useTheme } from '../../../../hooks';
import { useDocuments } from '../../../../services';

// No category id contains a colon.
const toOptionValue = ({ action, categoryId }) => categoryId ?? `:${action}`;

export function CategoriesStep({ preview, options: { categoryChoices }, updateOptions }) {
  const { t } = useTranslation('imports');
  const { colors } = useTheme();
  const categories = useDocuments('categories');
  const [editedSource, setEditedSource] = useState(null);

  const allOptions = [
    {
      choice: { action: 'create' },
      label: t('categories.create'),
      leading: <IconCircle icon={Plus} />,
    },
    { choice: { action: 'skip' }, label: t('common:uncategorized'), leading: <CategoryIcon /> },
    ...categories.map((category) => ({
      choice: { action: 'match', categoryId: category.id },
      kind: category.kind,
      label: category.name,
      leading: <CategoryIcon category={category} />,
    })),
  ].map((option) => ({ ...option, value: toOptionValue(option.choice) }));
  const findOption = (value) =>
    allOptions.find((option) => option.value === value) ?? allOptions[0];
  const getValue = (source) => toOptionValue(categoryChoices[source.key] ?? source.choice);

  // Money in may go to a spending category, as a refund, but spending never goes to an income one.
  const isAllowed = ({ kind, choice }) =>
    choice.action === 'create'
      ? editedSource?.canCreate
      : kind !== 'income' || editedSource?.kind === 'income';

  function renderSource(source) {
    const { label, leading } = findOption(getValue(source));
    return (
      <ListRow
        key={source.key}
        leading={leading}
        title={source.name}
        onPress={() => setEditedSource(source)}
      >
        <Row gap="xs">
          <ArrowRight size={14} color={colors.textMuted} style={{ flexShrink: 0 }} />
          <AppText variant="bodySmall" tone="muted" style={{ flex: 1 }}>
            {`${label} · ${t('rowCount', { count: source.rowCount })}`}
          </AppText>
        </Row>
      </ListRow>
    );
  }

  return (
    <>
      <AppText tone="secondary">{t('categories.intro')}</AppText>
      <Card variant="list">
        <PagedItems items={preview.categories} renderItem={renderSource} />
      </Card>
      <OptionSheet
        isOpen={editedSource !== null}
        title={editedSource?.name}
        options={allOptions.filter(isAllowed)}
        value={editedSource && getValue(editedSource)}
        onChange={(value) =>
          updateOptions({
            categoryChoices: { ...categoryChoices, [editedSource.key]: findOption(value).choice },
          })
        }
        onClose={() => setEditedSource(null)}
      />
    </>
  );
}
