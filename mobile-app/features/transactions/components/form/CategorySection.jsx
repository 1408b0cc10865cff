import Split from 'lucide-react-native/icons/split';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, FieldFrame, FormField, Row } from '../../../../components';
import { BudgetRemainingHint } from '../../../budgets';
import { useRankedCategories } from '../../hooks/useRankedCategories';
import { CategoryGrid } from './CategoryGrid';
import { setFormValues } from './setFormValues';
import { SplitsField } from './SplitsField';

/** The category of an income or expense: one from the grid, or the parts of a split. */
export function CategorySection({ form, hint, isCompact }) {
  const { t } = useTranslation('transactions');
  const { control } = form;
  const [type, categoryId, splits, date] = useWatch({
    control,
    name: ['type', 'categoryId', 'splits', 'date'],
  });
  const categories = useRankedCategories(type);

  function toggleSplit() {
    const initialSplits = [categoryId, null].map((id) => ({ categoryId: id, amountMinor: null }));
    setFormValues(
      form,
      splits ? { splits: null, categoryId: splits[0].categoryId } : { splits: initialSplits },
    );
  }

  const hasHeading = Boolean(splits) || !isCompact;
  const splitButton = (
    <Button
      variant="text"
      size="small"
      icon={splits ? undefined : Split}
      label={t(splits ? 'split.cancel' : 'split.start')}
      style={hasHeading ? styles.headingButton : styles.trailingButton}
      onPress={toggleSplit}
    />
  );

  return (
    <FieldFrame hint={hint}>
      {hasHeading && (
        <Row justify="space-between">
          <AppText variant="label" tone="secondary">
            {t('fields.category')}
          </AppText>
          {splitButton}
        </Row>
      )}
      {splits ? (
        <SplitsField form={form} categories={categories ?? []} />
      ) : (
        <FormField
          control={control}
          name="categoryId"
          component={CategoryGrid}
          categories={categories}
        />
      )}
      {type === 'expense' && !splits && categoryId && (
        <BudgetRemainingHint categoryId={categoryId} date={date} />
      )}
      {!hasHeading && splitButton}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  headingButton: { marginVertical: -10, marginRight: -8 },
  trailingButton: { alignSelf: 'flex-end', marginBottom: -16, marginRight: -8 },
});
