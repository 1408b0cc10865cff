import * as v from 'valibot';
import { parseRate } from '../money/index.js';
import {
  checkFields,
  currencySchema,
  dateSchema,
  idSchema,
  nameSchema,
  rateSchema,
} from '../validation/index.js';
import { CATEGORY_COLORS, CATEGORY_ICONS } from './categoryStyles.js';

export const CATEGORY_KINDS = ['expense', 'income'];

const createChoiceSchema = (options) => v.picklist(options, 'validation.selectionRequired');

export const localeSchema = v.pipe(
  v.string(),
  v.regex(/^[a-z]{2,3}(-[A-Z][a-z]{3})?(-([A-Z]{2}|\d{3}))?$/),
);

export const workspaceInputSchema = v.object({
  displayName: nameSchema,
  name: nameSchema,
  baseCurrency: currencySchema,
});

export const workspaceChangesSchema = v.partial(
  v.pick(workspaceInputSchema, ['name', 'baseCurrency']),
);

export const profileChangesSchema = v.partial(
  v.object({ displayName: nameSchema, locale: localeSchema }),
);

export const categoryInputSchema = v.object({
  categoryId: idSchema,
  name: nameSchema,
  kind: createChoiceSchema(CATEGORY_KINDS),
  color: createChoiceSchema(CATEGORY_COLORS),
  icon: createChoiceSchema(CATEGORY_ICONS),
});

export const tagInputSchema = v.object({
  tagId: idSchema,
  name: nameSchema,
  color: v.optional(createChoiceSchema(CATEGORY_COLORS), CATEGORY_COLORS[0]),
});

export const exchangeRateInputSchema = v.pipe(
  v.object({
    fromCurrency: currencySchema,
    toCurrency: currencySchema,
    rate: rateSchema,
    date: dateSchema,
  }),
  checkFields(({ fromCurrency, toCurrency }) => ({
    toCurrency: fromCurrency === toCurrency && 'rates.sameCurrency',
  })),
);

/** Returns `exchangeRateInputSchema` for a form whose `rate` is text typed in `locale`. */
export function createExchangeRateFormSchema(locale) {
  return v.pipe(
    v.object({ ...exchangeRateInputSchema.entries, rate: v.string() }),
    checkFields(({ rate }) => ({ rate: parseRate(rate, { locale }).errorCode })),
    v.transform((values) => ({ ...values, ...parseRate(values.rate, { locale }) })),
    exchangeRateInputSchema,
  );
}
