import { IMPORT_COLUMN_ROLES } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';

import { Chip, FieldFrame, FormField, Row, SelectField } from '../../../../components';
import { useMaskNumerals } from '../../../../hooks';
import { getColumnLabel } from './mappingLabels';

function MultipleColumnField({ label, options, value, onChange, error }) {
  const toggleColumn = (index) =>
    onChange(value.includes(index) ? value.filter((item) => item !== index) : [...value, index]);
  return (
    <FieldFrame label={label} error={error}>
      <Row role="group" aria-label={label} wrap style={{ rowGap: 0 }}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={value.includes(option.value)}
            onPress={() => toggleColumn(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

/** A field for each role that a column of the file can have. */
export function ColumnFields({ control, columns }) {
  const { t } = useTranslation('imports');
  const maskNumerals = useMaskNumerals();
  const options = columns.map((column) => ({
    value: column.index,
    label: getColumnLabel(t, column),
    description: maskNumerals(column.examples.join(' · ')),
  }));
  return IMPORT_COLUMN_ROLES.map((role) => (
    <FormField
      key={role}
      control={control}
      name={`columns.${role}`}
      component={role === 'note' ? MultipleColumnField : SelectField}
      label={t(`mapping.roles.${role}`)}
      options={
        role === 'note' ? options : [{ value: null, label: t('mapping.noColumn') }, ...options]
      }
    />
  ));
}
