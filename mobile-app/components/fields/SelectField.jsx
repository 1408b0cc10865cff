import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../display/IconCircle';
import { FieldFrame } from './FieldFrame';
import { OptionSheet } from './OptionSheet';
import { PickerTrigger } from './PickerTrigger';

/**
 * A field that opens an OptionSheet.
 * @param {{ value, label: string, description?: string, icon?, leading? }[]} props.options
 */
export function SelectField({
  label,
  options,
  value,
  onChange,
  error,
  hint,
  placeholder,
  disabled,
  style,
  testID,
}) {
  const { t } = useTranslation('common');
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <PickerTrigger
        label={label}
        text={selectedOption?.label}
        placeholder={placeholder ?? t('fields.choose')}
        leading={
          selectedOption?.icon ? (
            <IconCircle icon={selectedOption.icon} size={32} />
          ) : (
            selectedOption?.leading
          )
        }
        isInvalid={Boolean(error)}
        disabled={disabled}
        testID={testID}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
