import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  AMOUNT_SIGNS,
  DATE_ORDERS,
  DECIMAL_SEPARATORS,
  importMappingSchema,
} from '@kinpurse/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormField, Notice, SelectField, Sheet } from '../../../../components';
import { getErrorMessage } from '../../../../hooks';
import { ColumnFields } from './ColumnFields';
import { getFormatLabel } from './mappingLabels';

const FORMAT_OPTIONS = {
  amountSign: AMOUNT_SIGNS,
  dateOrder: DATE_ORDERS,
  decimalSeparator: DECIMAL_SEPARATORS,
};

/**
 * Corrects how the file is read. `conventions` are the formats in use, null where one does not
 * apply. `onApply` receives only the changed parts, so that the rest is still detected.
 */
export function MappingSheet({ isOpen, table, conventions = {}, onApply, onClose }) {
  const { t } = useTranslation('imports');
  const formatFields = Object.keys(FORMAT_OPTIONS).filter((field) => conventions[field]);
  const { control, handleSubmit, reset, formState } = useForm({
    values: {
      ...Object.fromEntries(formatFields.map((field) => [field, conventions[field]])),
      ...(table && { columns: table.columnsByRole }),
    },
    resolver: valibotResolver(importMappingSchema),
  });
  const { isDirty, dirtyFields, errors } = formState;
  const [columnError] = Object.values(errors.columns ?? {});

  function closeSheet() {
    reset();
    onClose();
  }

  function applyMapping(mapping) {
    const changes = Object.entries(mapping).filter(([field]) => dirtyFields[field]);
    if (changes.length > 0) onApply(Object.fromEntries(changes));
    closeSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      isDirty={isDirty}
      title={t('mapping.title')}
      onClose={closeSheet}
      footer={
        <>
          {columnError && <Notice tone="expense" message={getErrorMessage(columnError)} />}
          <Button label={t('mapping.apply')} onPress={handleSubmit(applyMapping)} />
        </>
      }
    >
      {formatFields.map((field) => (
        <FormField
          key={field}
          control={control}
          name={field}
          component={SelectField}
          label={t(`formats.${field}.label`)}
          options={FORMAT_OPTIONS[field].map((value) => ({
            value,
            label: getFormatLabel(t, field, value),
          }))}
        />
      ))}
      {table && <ColumnFields control={control} columns={table.columns} />}
    </Sheet>
  );
}
