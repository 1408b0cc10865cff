import {
  getInsightQueries,
  getMonth,
  getWorkspaceDocumentPath,
  isInsightTemplateValid,
  listInsightFacts,
  toDecimalString,
} from '@kinpurse/domain';
import { mapValues } from 'es-toolkit';
import * as v from 'valibot';
import { AiServiceError } from '../../services/openAiCompatibleApi.js';
import { createOperationError } from '../../shared/index.js';
import { loadHousehold } from './loadHousehold.js';
import { loadReportData } from './loadReportData.js';
import { DATA_NOTICE } from './model/interpretationPrompt.js';
import { commitWithQuotaUnit, defineMeteredOperation } from './quota.js';

const MAX_SENTENCE_LENGTH = 300;

const INSTRUCTIONS = `You write insights for a household budget app. ${DATA_NOTICE}

Return one calm, plain sentence for each of "facts", in the same order and in the language of "locale". Write no digits, names or currency signs. Use the placeholder {amount} in every sentence, and {name}, {previous} or {total} where the fact has them.

Kinds: shortfall and surplus (the month is forecast to end with spending above or below income by amount), overBudget (category name exceeds its budget by amount), dueSoon (bills due within a week), categoryRise (category name has reached amount, against previous in all of last month), topCategory (name is the largest category, amount out of total), goalNeed (savings goal name needs amount more this month).`;

const replySchema = v.strictObject({ sentences: v.array(v.string()) });

/** The model words each fact around placeholders, so every number shown is still computed. */
async function requestTemplates({ services, locale }, facts) {
  const modelFacts = facts.map(({ amounts, ...fact }) => ({
    ...fact,
    ...mapValues(amounts, (amountMinor) => toDecimalString(amountMinor, fact.currency)),
  }));
  const { sentences } = await services.languageModel.completeJson({
    instructions: INSTRUCTIONS,
    data: { locale, facts: modelFacts },
    schema: replySchema,
  });
  const isValid = (fact, index) =>
    sentences[index]?.length <= MAX_SENTENCE_LENGTH &&
    isInsightTemplateValid(sentences[index], fact);
  if (!facts.every(isValid))
    throw new AiServiceError(
      'malformed',
      'A sentence is missing, or has a number or an unknown placeholder',
    );
  return sentences;
}

/** Without a model each `template` is null, and the app words the fact itself. */
export const refreshInsights = defineMeteredOperation({
  async handle(context) {
    const { today, userId, workspaceId, now } = context;
    const queries = Object.values(getInsightQueries(today));
    const facts = listInsightFacts(
      await loadReportData(context, await loadHousehold(context), queries),
    );
    if (facts.length === 0)
      throw createOperationError('failed-precondition', 'assistant.noInsights');

    const templates = context.services.languageModel ? await requestTemplates(context, facts) : [];
    return commitWithQuotaUnit(context, ({ store }) => {
      store.setDocument(getWorkspaceDocumentPath(workspaceId, 'aiInsights', userId), {
        userId,
        month: getMonth(today),
        facts: facts.map((fact, index) => ({ ...fact, template: templates[index] ?? null })),
        createdAt: now,
      });
      return { factCount: facts.length };
    });
  },
});
