import {
  applyCategoryHistory,
  buildReport,
  getSupportedLanguage,
  LIMITS,
  MAX_DRAFT_COUNT,
  textRequestSchema,
  voiceRequestSchema,
} from '@kinpurse/domain';
import {
  createOperationError,
  defineOperation,
  listRecentTransactions,
} from '../../shared/index.js';
import { writeDrafts } from './drafts/draftStore.js';
import { loadHousehold } from './loadHousehold.js';
import { loadReportData } from './loadReportData.js';
import { commitWithQuotaUnit, defineMeteredOperation } from './quota.js';

const HISTORY_ROW_COUNT = 400;

// Whisper marks what is not speech as "[BLANK_AUDIO]" or "(music)".
const ANNOTATION_PATTERN = /\[[^\]]*\]|\([^)]*\)/g;

/** Reads recent rows only if a draft has a note to look up. */
async function categorizeDrafts(context, { usableAccounts, categories }, drafts) {
  if (!drafts.some(({ payload }) => payload.note)) return drafts;
  const rows = await listRecentTransactions(context, usableAccounts, HISTORY_ROW_COUNT);
  return applyCategoryHistory(drafts, { categorizedTransactions: rows, categories });
}

async function interpretRequest(context, household, { text, defaultAccountId, recentRequests }) {
  const { services, locale, userId } = context;
  const accounts = household.usableAccounts;
  const options = {
    ...household,
    accounts,
    locale,
    userId,
    recentRequests,
    defaultAccountId: (accounts.find(({ id }) => id === defaultAccountId) ?? accounts[0])?.id,
  };
  // Deferred imports keep the parser's libraries out of the other functions' cold starts.
  if (!services.languageModel)
    return (await import('./parser/index.js')).parseUtterance(text, options);
  const { interpretWithModel } = await import('./model/interpretWithModel.js');
  return interpretWithModel(services.languageModel, text, options);
}

/** Returns `{ text, draftIds, report }`. A request that is not understood has neither, and is free. */
async function answerRequest(context, request) {
  const { text, source } = request;
  const household = await loadHousehold(context);
  const { drafts, reportQuery } = await interpretRequest(context, household, request);
  if (drafts.length === 0 && !reportQuery) return { text, draftIds: [], report: null };
  if (drafts.length > MAX_DRAFT_COUNT)
    throw createOperationError('invalid-argument', 'assistant.tooManyDrafts', {
      limit: MAX_DRAFT_COUNT,
    });
  if (household.usableAccounts.length === 0 && drafts.some(({ kind }) => kind === 'transaction')) {
    throw createOperationError('failed-precondition', 'assistant.noAccount');
  }

  const categorizedDrafts = await categorizeDrafts(context, household, drafts);
  const report =
    reportQuery &&
    buildReport(reportQuery, await loadReportData(context, household, [reportQuery]));
  return commitWithQuotaUnit(context, (commitContext) => ({
    text,
    draftIds: writeDrafts(commitContext, categorizedDrafts, { source, requestText: text }),
    report,
  }));
}

export const sendTextRequest = defineMeteredOperation({
  inputSchema: textRequestSchema,
  handle: (context, request) => answerRequest(context, { ...request, source: 'ai' }),
});

/** The recording exists only in this request's memory. */
export const sendVoiceRequest = defineMeteredOperation({
  inputSchema: voiceRequestSchema,
  async handle(context, { audioBase64, mimeType, ...request }) {
    const { transcriber } = context.services;
    if (!transcriber)
      throw createOperationError('failed-precondition', 'assistant.voiceUnavailable');
    const transcript = await transcriber.transcribeAudio({
      audio: Buffer.from(audioBase64, 'base64'),
      mimeType,
      language: getSupportedLanguage(context.locale),
    });
    const text = transcript
      .replace(ANNOTATION_PATTERN, '')
      .replace(/\s+/g, ' ')
      .trim()
      .slice(0, LIMITS.assistantRequestLength);
    if (!/[\p{L}\d]/u.test(text))
      throw createOperationError('invalid-argument', 'assistant.silence');
    return answerRequest(context, { ...request, text, source: 'voice' });
  },
});

export const getVoiceStatus = defineOperation({
  functionName: 'assistant',
  access: 'member',
  isAtomic: false,
  handle: ({ services }) => ({ isAvailable: Boolean(services.transcriber) }),
});
