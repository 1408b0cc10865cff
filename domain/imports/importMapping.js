import * as v from 'valibot';
import { checkFields } from '../validation/index.js';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'];
export const DECIMAL_SEPARATORS = ['.', ','];
export const AMOUNT_SIGNS = ['asWritten', 'inverted'];

/** The roles that a user can assign to columns. `note` takes several columns, the others one. */
export const IMPORT_COLUMN_ROLES = [
  'date',
  'amount',
  'debit',
  'credit',
  'direction',
  'note',
  'category',
  'account',
  'currency',
  'tags',
];

export const indexSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

export function hasAmountColumn({ amount, debit, credit }) {
  return [amount, debit, credit].some(Number.isInteger);
}

const importColumnsSchema = v.pipe(
  v.object({
    ...v.entriesFromList(IMPORT_COLUMN_ROLES, v.nullish(indexSchema, null)),
    note: v.optional(v.pipe(v.array(indexSchema), v.maxLength(IMPORT_COLUMN_ROLES.length)), []),
  }),
  checkFields((columns) => ({
    date: columns.date === null && 'imports.dateColumnRequired',
    amount: hasAmountColumn(columns)
      ? columns.amount !== null &&
        hasAmountColumn({ ...columns, amount: null }) &&
        'imports.amountColumnConflict'
      : 'imports.amountColumnRequired',
  })),
);

/** The user's corrections to how a file is read. Whatever is omitted is detected. */
export const importMappingSchema = v.partial(
  v.object({
    dateOrder: v.picklist(DATE_ORDERS),
    decimalSeparator: v.picklist(DECIMAL_SEPARATORS),
    amountSign: v.picklist(AMOUNT_SIGNS),
    amountColumn: indexSchema,
    tableIndex: indexSchema,
    columns: importColumnsSchema,
  }),
);
