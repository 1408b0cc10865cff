import { FREQUENCIES, MAX_INTERVAL } from '@kinpurse/domain';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText, DateField, SelectField, SwitchField, TextField } from '../../../../components';
import { getErrorMessage } from '../../../../hooks';
import { useIsOnline } from '../../../../services';

const DEFAULT_REPEAT = { frequency: 'once', interval: 1, endDate: null, autoPost: false };

/**
 * Edits the form's `repeat`: `{ frequency, interval, endDate, autoPost }`, or null for "Never".
 * @param props.allowOnce Offers the frequency 'once' instead of "Never".
 */
export function RepeatField({ form: { control }, allowOnce = false }) {
  const { t } = useTranslation('transactions');
  const isOnline = useIsOnline();
  const startDate = useWatch({ control, name: 'date' });
  const { field, fieldState } = useController({ control, name: 'repeat' });
  const repeat = { ...DEFAULT_REPEAT, ...field.value };
  const isNever = (frequency) => frequency === 'once' && !allowOnce;
  const updateRepeat = (changes) => field.onChange({ ...repeat, ...changes });
  const getError = (name) => fieldState.error?.[name] && getErrorMessage(fieldState.error[name]);

  return (
    <>
      <SelectField
        label={t('repeat.label')}
        options={FREQUENCIES.map((frequency) => ({
          value: frequency,
          label: t(isNever(frequency) ? 'repeat.never' : `repeat.frequencies.${frequency}`),
        }))}
        value={repeat.frequency}
        onChange={(frequency) =>
          isNever(frequency) ? field.onChange(null) : updateRepeat({ frequency })
        }
        disabled={!isOnline && !field.value}
        hint={!isOnline && t('repeat.offline')}
      />
      {repeat.frequency !== 'once' && (
        <>
          <TextField
            label={t('repeat.interval')}
            inputMode="numeric"
            maxLength={String(MAX_INTERVAL).length}
            selectTextOnFocus
            value={String(repeat.interval ?? '')}
            onChange={(text) => updateRepeat({ interval: Number(text.replace(/\D/g, '')) || null })}
            error={getError('interval')}
            trailing={
              <AppText tone="muted">
                {t(`repeat.units.${repeat.frequency}`, { count: repeat.interval ?? 1 })}
              </AppText>
            }
          />
          <DateField
            label={t('repeat.endDate')}
            isClearable
            minDate={startDate}
            value={repeat.endDate}
            onChange={(endDate) => updateRepeat({ endDate })}
            error={getError('endDate')}
          />
        </>
      )}
      {field.value && (
        <SwitchField
          label={t('repeat.autoPost')}
          hint={t('repeat.autoPostHint')}
          value={repeat.autoPost}
          onChange={(autoPost) => updateRepeat({ autoPost })}
        />
      )}
    </>
  );
}
