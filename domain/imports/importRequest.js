import * as v from 'valibot';
import { ACCOUNT_TYPES, ACCOUNT_VISIBILITIES } from '../ledger/index.js';
import { currencySchema, idSchema, LIMITS, nameSchema } from '../validation/index.js';
import { importMappingSchema, indexSchema } from './importMapping.js';

const MAX_FILE_NAME_LENGTH = 255;
const MAX_SOURCE_COUNT = 1000;

export const IMPORT_MEGABYTE_LIMIT = LIMITS.importBytes / 2 ** 20;

export const importedAccountSchema = v.object({
  name: nameSchema,
  type: v.picklist(ACCOUNT_TYPES, 'validation.selectionRequired'),
  visibility: v.picklist(ACCOUNT_VISIBILITIES, 'validation.selectionRequired'),
});

/** Choices are keyed by the `key` that the preview gives each account or category of the file. */
function createChoicesSchema(choiceSchema) {
  return v.optional(v.pipe(v.record(idSchema, choiceSchema), v.maxEntries(MAX_SOURCE_COUNT)), {});
}

/** Everything that the user decides about an import. An omitted choice takes its suggested value. */
const importOptionsSchema = v.object({
  currency: v.optional(currencySchema),
  importMapping: v.optional(importMappingSchema, {}),
  accountChoices: createChoicesSchema(
    v.variant('action', [
      v.object({
        action: v.literal('match'),
        accountId: idSchema,
        keepsBalance: v.optional(v.boolean()),
      }),
      v.object({ action: v.literal('create'), ...importedAccountSchema.entries }),
      v.object({ action: v.literal('skip') }),
    ]),
  ),
  categoryChoices: createChoicesSchema(
    v.variant('action', [
      v.object({ action: v.literal('match'), categoryId: idSchema }),
      v.object({ action: v.picklist(['create', 'skip']) }),
    ]),
  ),
  // Rows that the user marked as different from their likely match.
  unmatchedRowIndexes: v.optional(v.pipe(v.array(indexSchema), v.maxLength(LIMITS.importRows)), []),
});

export const importRequestSchema = v.object({
  file: v.object({
    name: v.pipe(v.string(), v.maxLength(MAX_FILE_NAME_LENGTH)),
    contentBase64: v.string(),
  }),
  options: v.optional(importOptionsSchema, {}),
});
