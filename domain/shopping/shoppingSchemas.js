import * as v from 'valibot';
import { amountMinorSchema, currencySchema, idSchema, nameSchema } from '../validation/index.js';

export const MAX_QUANTITY = 9999;

export const shoppingListInputSchema = v.object({ listId: idSchema, name: nameSchema });

export const shoppingItemInputSchema = v.object({
  name: nameSchema,
  qty: v.pipe(
    v.number('shopping.quantityInvalid'),
    v.gtValue(0, 'shopping.quantityInvalid'),
    v.maxValue(MAX_QUANTITY, 'shopping.quantityInvalid'),
  ),
  estPrice: v.nullish(v.object({ amountMinor: amountMinorSchema, currency: currencySchema }), null),
  assigneeId: v.nullish(idSchema, null),
});
