import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  createTransactionInputSchema,
  findAccount,
  findDefaultAccount,
  isEndDateValid,
  normalizeTransactionInput,
  recurrenceEntries,
} from '@kinpurse/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { getSettings, useSingleRun } from '../../../hooks';
import { useDocuments, useSession, useToday, useWorkspace } from '../../../services';

const repeatSchema = v.pipe(
  v.object({ date: v.unknown(), repeat: v.nullable(v.object(recurrenceEntries)) }),
  v.forward(
    v.check(
      ({ date, repeat }) => !repeat || isEndDateValid({ ...repeat, startDate: date }),
      'schedules.endBeforeStart',
    ),
    ['repeat', 'endDate'],
  ),
);

function buildDefaultValues(initialValues, { accounts, userId, today, baseCurrency }) {
  const { type, accountId, amountMinor, currency, date, repeat } = initialValues;
  const account =
    accountId === undefined
      ? findDefaultAccount(accounts, {
          userId,
          currency,
          lastAccountId: getSettings().lastAccountId,
        })
      : findAccount(accounts, accountId);
  return normalizeTransactionInput({
    ...initialValues,
    type: type ?? 'expense',
    accountId: account?.id ?? null,
    amountMinor: amountMinor ?? null,
    currency: currency ?? account?.currency ?? baseCurrency,
    date: date ?? today,
    repeat: repeat ?? null,
  });
}

/**
 * The state behind `TransactionFields` and `RepeatField`.
 * @param options.initialValues Part of a transaction input, and `repeat`. An omitted `accountId`
 *   selects the last used account, and `null` selects none.
 * @param options.isEdit Keeps an old date or an archived account in `initialValues` valid.
 * @param options.onSubmit `(input, { repeat })`. It runs once, unless it rejects or returns `false`.
 */
export function useTransactionForm({ initialValues = {}, isEdit = false, onSubmit }) {
  const context = {
    accounts: useDocuments('accounts'),
    userId: useSession().userId,
    today: useToday(),
    baseCurrency: useWorkspace().baseCurrency,
    previousInput: isEdit ? initialValues : undefined,
  };
  const [defaultValues] = useState(() => buildDefaultValues(initialValues, context));
  const form = useForm({
    defaultValues,
    resolver: valibotResolver(v.intersect([createTransactionInputSchema(context), repeatSchema])),
  });
  const submitValues = useSingleRun(({ repeat, ...input }) => onSubmit(input, { repeat }));
  return { form, submit: () => form.handleSubmit(submitValues)(), isDirty: form.formState.isDirty };
}
