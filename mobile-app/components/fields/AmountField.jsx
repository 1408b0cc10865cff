import { formatAmountInput, parseAmount } from '@kinpurse/domain';
import Diff from 'lucide-react-native/icons/diff';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage, useLocale, useStableCallback } from '../../hooks';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { TextField } from './TextField';

const MAX_TEXT_LENGTH = 20;
const MAX_LARGE_TEXT_LENGTH = 10;

/**
 * An amount input. `value` is in minor units, or null while the text is empty or invalid. When
 * `currency` changes, the text is kept and parsed again. Other props go to TextField.
 * @param props.size 'large' for the main amount of a form.
 * @param props.emptyValue The value of empty text. Invalid text is always null.
 * @param props.allowZero Accepts 0.
 * @param props.allowNegative Accepts a sign, and adds a button for it: the decimal keypad has none.
 */
export function AmountField({
  value = null,
  onChange,
  onBlur,
  currency,
  error,
  size = 'regular',
  allowZero = false,
  allowNegative = false,
  emptyValue = null,
  ...textFieldProps
}) {
  const { t } = useTranslation('common');
  const locale = useLocale();
  const formatValue = (amountMinor) =>
    currency ? formatAmountInput(amountMinor, { currency, locale }) : '';
  const formatText = (amountMinor) => (amountMinor === emptyValue ? '' : formatValue(amountMinor));
  const parseText = (text) =>
    text.trim() === ''
      ? { amountMinor: emptyValue }
      : parseAmount(text, { currency, locale, allowZero, allowNegative });

  const [text, setText] = useState(() => formatText(value));
  const [isEditing, setIsEditing] = useState(false);
  const [previousValue, setPreviousValue] = useState(value);
  const parseResult = parseText(text);
  const parsedValue = parseResult.amountMinor ?? null;

  if (value !== previousValue) {
    setPreviousValue(value);
    if (value !== parsedValue) setText(formatText(value));
  }

  const reportParsedValue = useStableCallback(() => {
    if (parsedValue !== value) onChange(parsedValue);
  });
  useEffect(() => reportParsedValue(), [currency, reportParsedValue]);

  function handleChange(nextText) {
    setText(nextText);
    setIsEditing(true);
    onChange(parseText(nextText).amountMinor ?? null);
  }

  function handleBlur(event) {
    setIsEditing(false);
    onBlur?.(event);
  }

  const toggleSign = () => handleChange(text.startsWith('-') ? text.slice(1) : `-${text}`);

  // Incomplete text such as "0." is reported only after a blur or a failed submit.
  const showsParseError = parseResult.errorCode && (error || !isEditing);
  const isLarge = size === 'large';

  return (
    <TextField
      value={text}
      onChange={handleChange}
      onBlur={handleBlur}
      error={showsParseError ? getErrorMessage(parseResult) : error}
      placeholder={formatValue(0)}
      inputMode="decimal"
      autoComplete="off"
      maxLength={MAX_TEXT_LENGTH}
      allowFontScaling={!isLarge}
      boxStyle={[isLarge && styles.largeBox, allowNegative && styles.signedBox]}
      inputStyle={[
        styles.input,
        isLarge && (text.length > MAX_LARGE_TEXT_LENGTH ? styles.mediumInput : styles.largeInput),
      ]}
      leading={
        allowNegative && (
          <IconButton
            icon={Diff}
            iconSize={18}
            tone="primary"
            label={t('fields.changeSign')}
            onPress={toggleSign}
          />
        )
      }
      trailing={
        <AppText variant={isLarge ? 'subheading' : 'label'} tone="muted">
          {currency}
        </AppText>
      }
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontVariant: ['tabular-nums'] },
  largeBox: { minHeight: 72 },
  signedBox: { paddingLeft: 2, gap: 2 },
  largeInput: { fontSize: 36, fontWeight: '700' },
  mediumInput: { fontSize: 24, fontWeight: '700' },
});
