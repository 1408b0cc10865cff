import { buildReportQuery, compareText } from '@kinpurse/domain';
import { containsAmount } from './entries/amounts.js';
import { rankSubjects } from './entries/categories.js';
import { resolveMonthPeriod, resolvePeriod } from './resolvePeriod.js';
import { isCertainQuestion, isPhrasedAsQuestion } from './sentenceForm.js';
import { findPreposition } from './terms/accounts.js';
import { containsTag, findTagValue, hasTag, isUnknownWord, sliceText } from './terms/termList.js';
import { INCOME_CONCEPTS } from './vocabulary/concepts.js';

// From the most specific cue to the least: "how much did we spend of the budget" is about the budget.
const REPORT_PRIORITY = [
  'budget',
  'goals',
  'safeToSpend',
  'forecast',
  'due',
  'comparison',
  'members',
  'largest',
  'remaining',
  'balance',
  'income',
  'spending',
];

const isYear = (term) => /^20\d\d$/.test(term.key);

function findPeriods(terms, { language, today }) {
  const year = terms.find(isYear)?.key;
  const periods = terms
    .map((term) => {
      if (hasTag(term, 'date')) return resolvePeriod(term.tags.date, today);
      const monthName = language.months.get(term.key);
      return monthName && !hasTag(term, 'memberId') && resolveMonthPeriod(monthName, year, today);
    })
    .filter(Boolean);
  return periods.length === 0 && year
    ? [{ fromDate: `${year}-01-01`, toDate: `${year}-12-31` }]
    : periods;
}

/** A comparison is of a month with the one before, so "than last month" means this month. */
function selectPeriod(kind, terms, context) {
  const periods = findPeriods(terms, context).sort((left, right) =>
    compareText(right.fromDate, left.fromDate),
  );
  const namesOnlyBaseline =
    periods.length === 1 && findTagValue(terms, 'date')?.phrase === 'last month';
  return kind === 'comparison' && namesOnlyBaseline ? null : periods[0];
}

function selectKind(terms, { categoryId, accountId }) {
  // "What purchases have I made" is about spending, although "made" alone means income.
  const cue = [terms.filter((term) => !hasTag(term, 'lightVerb')), terms]
    .flatMap((scope) =>
      REPORT_PRIORITY.filter((name) => scope.some(({ tags }) => tags.report === name)),
    )
    .at(0);
  if (
    containsTag(terms, 'goalId') &&
    !['spending', 'budget', 'largest', 'comparison', 'due'].includes(cue)
  )
    return 'goals';
  if (cue === 'remaining' && accountId) return 'balance';
  if (cue === 'remaining' || cue === 'safeToSpend') return categoryId ? 'budget' : 'safeToSpend';
  if (cue || !containsTag(terms, 'howMuch')) return cue;
  if (containsTag(terms, 'saving')) return 'goals';
  if (terms.some(({ tags }) => INCOME_CONCEPTS.has(tags.concept))) return 'income';
  return (categoryId && 'spending') || (accountId && 'balance');
}

/** Returns the merchant or the unknown subject in "how much did we spend at Lidl", or null. */
function findSearchText(terms, { text, language }) {
  const [subject] = rankSubjects(terms, language);
  if (subject)
    return hasTag(subject, 'merchant') && !hasTag(subject, 'categoryId')
      ? sliceText(text, [subject])
      : null;
  const term = terms.find(
    (candidate, index) => isUnknownWord(candidate, language) && findPreposition(terms, index),
  );
  return term ? term.text : null;
}

/** Tells whether only an everyday word points to a report: "who made you", "how to make soup". */
function isOffTopic(terms, { language }) {
  const isAboutFigures = terms.some(
    (term) =>
      hasTag(term, 'howMuch', 'account', 'goalId') ||
      (hasTag(term, 'report') && !hasTag(term, 'weakReport', 'lightVerb')),
  );
  return (
    !isAboutFigures &&
    terms.some((term) => isUnknownWord(term, language) || hasTag(term, 'offTopic', 'list'))
  );
}

/** Returns the report query that `terms` ask for, or null if they are not such a question. */
export function parseQuestion(terms, context) {
  if (isOffTopic(terms, context)) return null;
  const isQuestion = isPhrasedAsQuestion(terms, context);
  const isRowCount = (index) =>
    terms[index - 1]?.tags.report === 'largest' && terms[index + 1]?.tags.report === 'spending';
  const hasAmount = containsAmount(
    terms.filter((term, index) => !(isQuestion && isYear(term)) && !isRowCount(index)),
  );
  // The entry in "spent 20 on lunch, how much is left?" must not be lost to the question.
  if (hasAmount && containsTag(terms, 'pastTense') && !isCertainQuestion(terms, context))
    return null;
  const isTopic = terms.some(
    (term) =>
      hasTag(term, 'report') &&
      !hasTag(term, 'expense', 'gain', 'questionOnly') &&
      (!hasTag(term, 'income') || hasTag(term, 'concept')),
  );
  if (isQuestion ? hasAmount && !isTopic && !containsTag(terms, 'howMuch') : hasAmount || !isTopic)
    return null;

  const accountId = findTagValue(terms, 'account')?.candidates[0]?.id;
  const searchText = findSearchText(terms, context);
  const subjectTerms = searchText ? [] : terms.filter((term) => !hasTag(term, 'report'));
  const findCategoryId = (kind) => context.categoryMatcher.findByTerms(subjectTerms, kind);
  const kind = selectKind(terms, { categoryId: findCategoryId('expense'), accountId });
  if (!kind) return null;

  return buildReportQuery(
    {
      kind,
      ...selectPeriod(kind, terms, context),
      categoryId: findCategoryId(kind === 'income' ? 'income' : 'expense'),
      memberId:
        findTagValue(terms, 'memberId') ??
        (containsTag(terms, 'self') && context.members.length > 1 ? context.userId : null),
      goalId: findTagValue(terms, 'goalId'),
      accountId,
      searchText,
    },
    context,
  );
}
