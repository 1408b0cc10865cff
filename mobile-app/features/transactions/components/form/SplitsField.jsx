import { LIMITS, setSplitAmount, sumAmounts } from '@kinpurse/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  Button,
  Card,
  IconButton,
  Notice,
  Row,
  SelectField,
  Stack,
} from '../../../../components';
import { getErrorMessage, useFormatAmount } from '../../../../hooks';
import { useCategoryOptions } from '../../hooks/useCategoryOptions';
import { setFormValues } from './setFormValues';

export function SplitsField({ form, categories }) {
  const { t } = useTranslation('transactions');
  const formatAmount = useFormatAmount();
  const options = useCategoryOptions(categories);
  const { control } = form;
  const [totalMinor, currency] = useWatch({ control, name: ['amountMinor', 'currency'] });
  const { field, fieldState } = useController({ control, name: 'splits' });
  const splits = field.value ?? [];
  const assignedMinor = sumAmounts(splits);
  const remainingMinor = (totalMinor ?? 0) - assignedMinor;

  function changeCategory(index, categoryId) {
    field.onChange(
      splits.map((split, splitIndex) => (splitIndex === index ? { ...split, categoryId } : split)),
    );
  }

  function addSplit() {
    field.onChange([
      ...splits,
      { categoryId: null, amountMinor: remainingMinor > 0 ? remainingMinor : null },
    ]);
  }

  return (
    <Stack gap="sm">
      {splits.map((split, index) => {
        const amountError = fieldState.error?.[index]?.amountMinor;
        const number = index + 1;
        return (
          <Card key={index}>
            <Row gap="xs" align="flex-end">
              <Stack flex={1}>
                <SelectField
                  label={t('split.category', { number })}
                  options={options}
                  value={split.categoryId}
                  onChange={(categoryId) => changeCategory(index, categoryId)}
                />
              </Stack>
              {splits.length > 2 && (
                <IconButton
                  icon={X}
                  tone="muted"
                  label={t('split.remove', { number })}
                  onPress={() =>
                    field.onChange(splits.filter((otherSplit) => otherSplit !== split))
                  }
                />
              )}
            </Row>
            <AmountField
              label={t('split.amount', { number })}
              isLabelHidden
              currency={currency}
              value={split.amountMinor}
              error={amountError && getErrorMessage(amountError)}
              onChange={(amountMinor) =>
                field.onChange(setSplitAmount(form.getValues(), { index, amountMinor }))
              }
            />
          </Card>
        );
      })}
      {remainingMinor !== 0 && (
        <Notice
          tone={fieldState.invalid || remainingMinor < 0 ? 'expense' : 'info'}
          title={t(remainingMinor > 0 ? 'split.remaining' : 'split.excess', {
            amount: formatAmount(Math.abs(remainingMinor), currency),
          })}
          message={getErrorMessage('validation.splitSumMismatch')}
          action={
            assignedMinor > 0 && {
              label: t('split.useSum', { amount: formatAmount(assignedMinor, currency) }),
              onPress: () => setFormValues(form, { amountMinor: assignedMinor }),
            }
          }
        />
      )}
      {splits.length < LIMITS.splitsPerTransaction && (
        <Button
          variant="secondary"
          size="small"
          icon={Plus}
          label={t('split.add')}
          onPress={addSplit}
        />
      )}
    </Stack>
  );
}
