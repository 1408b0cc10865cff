import { foldText, parseShoppingText, planShoppingAdditions } from '@kinpurse/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Chip, ChipRow, IconButton, Stack, TextField } from '../../../components';
import { getErrorMessage, showErrorToast, useFormatAmount } from '../../../hooks';
import { addItems } from '../services/shoppingItems';
import { QuantityOffer } from './QuantityOffer';

const MAX_SUGGESTION_COUNT = 8;

const splitLines = (text) => text.split('\n');

export function AddItemBar({ listId, listedItems, suggestions }) {
  const { t } = useTranslation('shopping');
  const formatAmount = useFormatAmount();
  const inputRef = useRef(null);
  const [text, setText] = useState('');
  const [plan, setPlan] = useState({});
  const [typedEntry = { name: '', qty: 1 }] = parseShoppingText(text);
  const query = foldText(typedEntry.name);
  const matches = suggestions
    .filter(({ foldedName }) => foldedName.includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
  const hasOffer = plan.increases?.some((item) => item.listId === listId);

  /** `typedText` stays in the field unless every entry is accepted. */
  async function addEntries(entries, typedText) {
    const nextPlan = planShoppingAdditions(entries, { listedItems, suggestions });
    setPlan(nextPlan);
    setText(nextPlan.errorCode ? typedText : '');
    if (nextPlan.errorCode) return;
    try {
      await addItems(listId, nextPlan.additions);
    } catch (error) {
      setText(typedText);
      showErrorToast(error);
    }
  }

  function submitText(typedText) {
    inputRef.current.focus();
    addEntries(parseShoppingText(typedText), typedText.trim());
  }

  // A single-line input drops the line breaks of pasted text, so this one is multiline. A new line
  // break, from a paste or from Enter in a browser, submits it.
  function handleChange(nextText) {
    const [lines, nextLines] = [text, nextText].map(splitLines);
    if (nextLines.length > lines.length) {
      const isEnterKey = nextLines.join('') === lines.join('');
      submitText(isEnterKey ? text : nextText);
    } else {
      setText(nextText);
      setPlan({});
    }
  }

  return (
    <Stack gap="xs">
      <TextField
        ref={inputRef}
        label={t('add.label')}
        placeholder={t('add.placeholder')}
        isLabelHidden
        multiline
        rows={Platform.select({ web: 1 })}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
        value={text}
        onChange={handleChange}
        error={plan.errorCode && `${plan.name}: ${getErrorMessage(plan.errorCode)}`}
        boxStyle={styles.box}
        inputStyle={styles.input}
        trailing={
          <IconButton
            icon={Plus}
            tone="primary"
            label={t('add.submit')}
            onPress={() => submitText(text)}
          />
        }
      />
      {matches.length > 0 && (
        <ChipRow>
          {matches.map(({ name, estPrice }) => (
            <Chip
              key={name}
              icon={Plus}
              label={
                estPrice
                  ? `${name} · ${formatAmount(estPrice.amountMinor, estPrice.currency)}`
                  : name
              }
              onPress={() => addEntries([{ name, qty: typedEntry.qty }], text)}
            />
          ))}
        </ChipRow>
      )}
      {hasOffer && <QuantityOffer increases={plan.increases} onClose={() => setPlan({})} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 2 },
  // `fieldSizing` makes a browser's textarea grow with its text, as a phone's input does.
  input: { alignSelf: 'center', minHeight: 0, maxHeight: 112, fieldSizing: 'content' },
});
