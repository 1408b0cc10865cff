import {
  exchangeRateInputSchema,
  getAllowedDateRange,
  getExchangeRateId,
  getExchangeRatePath,
  idSchema,
} from '@kinpurse/domain';
import * as v from 'valibot';
import { createOperationError, defineOperation } from '../../shared/index.js';
import { requestRateSummaries } from './requestRateSummaries.js';

export const saveExchangeRate = defineOperation({
  access: 'member',
  inputSchema: exchangeRateInputSchema,
  async handle(context, rate) {
    const { store, workspaceId, today } = context;
    // There is no lower bound: a row that has aged out of the allowed range may still need a rate.
    if (rate.date > getAllowedDateRange(today).toDate) {
      throw createOperationError('invalid-argument', 'validation.dateTooLate', { field: 'date' });
    }
    const rateId = getExchangeRateId(rate);
    store.setDocument(getExchangeRatePath(workspaceId, rateId), { ...rate, source: 'manual' });
    await requestRateSummaries(context, rate.date);
    return { rateId };
  },
});

export const deleteExchangeRate = defineOperation({
  access: 'member',
  inputSchema: v.object({ rateId: idSchema }),
  async handle(context, { rateId }) {
    const { store, workspaceId } = context;
    const path = getExchangeRatePath(workspaceId, rateId);
    const rate = await store.getDocument(path);
    if (!rate) return;
    store.deleteDocument(path);
    await requestRateSummaries(context, rate.date);
  },
});
