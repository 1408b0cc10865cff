import { tagAccounts } from './accounts.js';
import { tagDates } from './dates.js';
import { buildHouseholdLexicon } from './householdNames.js';
import { tagInexactAmounts } from './inexactAmounts.js';
import { listLanguages } from './languages.js';
import { tagPhrases } from './lexicon.js';
import { tagMoney } from './money.js';
import { tagNumbers } from './numbers.js';
import { tagUnknownWords } from './spelling.js';

/** People mix languages, as in "coffee 4 ayer". */
function listForeignDayPatterns({ language, locale }) {
  return listLanguages(locale)
    .filter(({ code }) => code !== language.code)
    .flatMap(({ datePatterns }) => datePatterns)
    .filter(({ template }) => ['yesterday', '2 days ago'].includes(template));
}

/** Turns `tokens` into tagged terms. Dates precede money, so that a day is not read as subunits. */
export function readTerms(tokens, context, datePatterns = context.language.datePatterns) {
  const { language } = context;
  const lexicons = [language.lexicon, buildHouseholdLexicon(context)];
  const steps = [
    (terms) => tagUnknownWords(terms, { ...context, lexicons }),
    (terms) => tagNumbers(terms, context),
    (terms) => tagDates(terms, [...datePatterns, ...listForeignDayPatterns(context)], context),
    (terms) => tagMoney(terms, context),
    (terms) => tagInexactAmounts(terms, context),
    (terms) => tagAccounts(terms, context),
  ];
  return steps.reduce((terms, runStep) => runStep(terms), tagPhrases(tokens, lexicons));
}
