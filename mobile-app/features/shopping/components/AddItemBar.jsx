import {
  foldText,
  formatDecimal,
  parseShoppingText,
  planShoppingAdditions,
} from '@kinpurse/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, ChipRow, IconButton, Notice, Stack, TextField } from '../../../components';
import { getErrorMessage, showErrorToast, useFormatAmount, useLocale } from '../../../hooks';
import { addItems, updateItems } from '../services/shoppingItems';

const MAX_SUGGESTION_COUNT = 8;

export function AddItemBar({ listId, listedItems, suggestions }) {
  const { t } = useTranslation('shopping');
  const locale = useLocale();
  const formatAmount = useFormatAmount();
  const inputRef = useRef(null);
  const [text, setText] = useState('');
  const [plan, setPlan] = useState({});
  const [typedEntry = { name: '', qty: 1 }] = parseShoppingText(text);
  const query = foldText(typedEntry.name);
  const matches = suggestions
    .filter(({ foldedName }) => foldedName.includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);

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
  // break, from Enter or from a paste, submits it.
  function handleChange(nextText) {
    const isEnterKey = nextText.length === text.length + 1;
    if (nextText.split('\n').length > text.split('\n').length)
      return submitText(isEnterKey ? text : nextText);
    setText(nextText);
    setPlan({});
  }

  function raiseQuantities() {
    updateItems(plan.increases, ({ qty }) => ({ qty, checked: false })).catch(showErrorToast);
    setPlan({});
  }

  return (
    <Stack gap="xs">
      <TextField
        ref={inputRef}
        label={t('add.label')}
        placeholder={t('add.placeholder')}
        isLabelHidden
        multiline
        rows={Math.min(4, text.split('\n').length)}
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
      {plan.increases?.length > 0 && (
        <Notice
          role="status"
          message={t('add.alreadyListed', {
            names: plan.increases.map(({ name }) => name).join(', '),
          })}
          action={{
            label:
              plan.increases.length === 1
                ? t('add.raiseTo', {
                    quantity: formatDecimal(String(plan.increases[0].qty), { locale }),
                  })
                : t('add.raiseAll'),
            onPress: raiseQuantities,
          }}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 2 },
  input: { minHeight: 0 },
});
