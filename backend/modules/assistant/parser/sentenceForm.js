import { containsTag, hasTag, isContentTerm } from './terms/termList.js';
import { joinKeys } from './terms/tokenize.js';

// Greek writes its question mark as a semicolon.
const QUESTION_MARKS = ['?', ';'];

/** "Can you add 20 for taxi?" is an instruction, whatever its grammar. */
const isInstruction = (terms) => containsTag(terms, 'add', 'record');

export const isListAddition = (terms) => containsTag(terms, 'add') && containsTag(terms, 'list');

const findOpeningTerm = (terms) =>
  terms.find((term) => hasTag(term, 'question') || !hasTag(term, 'filler', 'date', 'and'));

/** Tells whether a verb precedes its subject: "did I spend 50", but not "did the shopping 50". */
function isInverted(terms, { lexicon }) {
  const [firstWord, secondWord] = joinKeys(terms).split(' ');
  return Boolean(lexicon.get(firstWord)?.auxiliary && lexicon.get(secondWord)?.subjectPronoun);
}

/** Tells whether "when" opens a subordinate clause: "when I was in town I spent 30". */
function opensWithTimeClause(terms) {
  const verbIndex = terms.findIndex((term) => hasTag(term, 'pastTense'));
  return (
    hasTag(findOpeningTerm(terms), 'when') &&
    verbIndex > 0 &&
    terms.slice(0, verbIndex).some(isContentTerm) &&
    containsTag(terms.slice(verbIndex), 'number')
  );
}

/** Tells whether `terms` are a question even if they state an amount. */
export function isCertainQuestion(terms, { language }) {
  const firstCue = terms.find((term) => hasTag(term, 'inquiry', 'number', 'expense', 'income'));
  return (
    (hasTag(findOpeningTerm(terms), 'interrogative') && !opensWithTimeClause(terms)) ||
    (!isInstruction(terms) && (hasTag(firstCue, 'inquiry') || isInverted(terms, language)))
  );
}

export function isPhrasedAsQuestion(terms, context) {
  return (
    isCertainQuestion(terms, context) ||
    hasTag(findOpeningTerm(terms), 'question') ||
    (QUESTION_MARKS.includes(terms.at(-1)?.key) && !isInstruction(terms))
  );
}

/** The addition in "remove milk from the list and add bread" is supported. */
export function isUnsupportedCommand(terms) {
  if (isListAddition(terms)) return false;
  return hasTag(
    terms.find((term) => !hasTag(term, 'filler', 'to', 'need')),
    'unsupported',
  );
}
