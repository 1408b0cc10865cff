import { memo } from 'react';
import { useController } from 'react-hook-form';

import { getErrorMessage, useStableCallback } from '../../hooks';
import { TextField } from './TextField';

// useController renders again on each change of the form's errors, even if its own is unchanged.
const MemoizedField = memo(function MemoizedField({ component: Field = TextField, ...fieldProps }) {
  return <Field {...fieldProps} />;
});

/**
 * Connects a field to react-hook-form, and translates its error code.
 * @example <FormField control={control} name="amountMinor" component={AmountField} currency="EUR" />
 * @param props.component TextField by default. It receives the remaining props.
 * @param props.onChange Called with the new value after the form has it.
 */
export function FormField({ control, name, onChange, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });

  const handleChange = useStableCallback((value) => {
    field.onChange(value);
    onChange?.(value);
  });

  return (
    <MemoizedField
      ref={field.ref}
      value={field.value}
      onChange={handleChange}
      onBlur={field.onBlur}
      error={fieldState.error && getErrorMessage(fieldState.error)}
      {...fieldProps}
    />
  );
}
