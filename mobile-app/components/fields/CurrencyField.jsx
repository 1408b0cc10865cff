import { listCurrencies } from '@kinpurse/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../hooks';
import { getCurrencyLabel, getCurrencyName } from '../../i18n';
import { useOpenValue } from '../overlays/useOpenValue';
import { FieldFrame } from './FieldFrame';
import { OptionSheet } from './OptionSheet';
import { PickerTrigger } from './PickerTrigger';

const COMMON_CURRENCIES = ['EUR', 'USD', 'GBP', 'CHF', 'CAD', 'AUD', 'MXN', 'JPY'];

function listCurrencyOptions(selectedCurrency, locale) {
  const englishNames = new Map(listCurrencies().map(({ code, name }) => [code, name]));
  const codes = new Set([selectedCurrency, ...COMMON_CURRENCIES, ...englishNames.keys()]);
  return [...codes].filter(Boolean).map((code) => ({
    value: code,
    label: code,
    description: getCurrencyName(code, locale) ?? englishNames.get(code),
  }));
}

/** A searchable OptionSheet of the ISO 4217 currencies, with the selected and common ones first. */
export function CurrencySheet({ isOpen, value, ...optionSheetProps }) {
  const locale = useLocale();
  // Naming every currency builds one Intl formatter each, so it waits until the sheet opens.
  const openOptions = useMemo(
    () => (isOpen ? listCurrencyOptions(value, locale) : []),
    [isOpen, locale, value],
  );
  const options = useOpenValue(openOptions, isOpen);
  return <OptionSheet isOpen={isOpen} value={value} options={options} {...optionSheetProps} />;
}

/** A field whose `value` is an ISO 4217 code. */
export function CurrencyField({ label, value, onChange, error, hint, disabled, style, testID }) {
  const { t } = useTranslation('common');
  const locale = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <PickerTrigger
        label={label}
        text={value ? getCurrencyLabel(value, locale) : null}
        placeholder={t('fields.choose')}
        isInvalid={Boolean(error)}
        disabled={disabled}
        testID={testID}
        onPress={() => setIsOpen(true)}
      />
      <CurrencySheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
