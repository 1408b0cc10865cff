import * as v from 'valibot';
import { shoppingItemInputSchema } from '../shopping/index.js';
import { idSchema, LIMITS } from '../validation/index.js';

export const MAX_DRAFT_COUNT = 30;
export const MAX_RECENT_TURN_COUNT = 6;

export const RECORDING_EXTENSIONS = {
  'audio/mp4': 'm4a',
  'audio/webm': 'webm',
  'audio/ogg': 'ogg',
  'audio/wav': 'wav',
};

const MAX_BASE64_LENGTH = Math.ceil(LIMITS.recordingBytes / 3) * 4;

const requestTextSchema = v.pipe(
  v.string('assistant.requestEmpty'),
  v.trim(),
  v.nonEmpty('assistant.requestEmpty'),
  v.maxLength(LIMITS.assistantRequestLength, 'assistant.requestTooLong'),
);

const requestEntries = {
  defaultAccountId: v.nullish(idSchema, null),
  recentRequests: v.optional(
    v.pipe(v.array(requestTextSchema), v.maxLength(MAX_RECENT_TURN_COUNT)),
    [],
  ),
};

export const textRequestSchema = v.object({ ...requestEntries, text: requestTextSchema });

export const voiceRequestSchema = v.object({
  ...requestEntries,
  audioBase64: v.pipe(
    v.string(),
    v.nonEmpty('assistant.silence'),
    v.maxLength(MAX_BASE64_LENGTH, 'assistant.recordingTooLong'),
  ),
  mimeType: v.picklist(Object.keys(RECORDING_EXTENSIONS)),
  durationMs: v.pipe(
    v.number(),
    v.maxValue(LIMITS.recordingSeconds * 1000, 'assistant.recordingTooLong'),
  ),
});

export const draftIdsSchema = v.object({
  draftIds: v.pipe(
    v.array(idSchema),
    v.minLength(1),
    v.maxLength(MAX_DRAFT_COUNT),
    v.transform((ids) => [...new Set(ids)]),
  ),
});

export const shoppingDraftPayloadSchema = v.object({
  ...shoppingItemInputSchema.entries,
  listId: v.nullish(idSchema, null),
});
