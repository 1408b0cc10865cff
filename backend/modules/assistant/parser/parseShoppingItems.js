import { buildShoppingItemDraft } from '@kinpurse/domain';
import { AMOUNT_RANK, containsAmount, rankAmount } from './entries/amounts.js';
import {
  capitalizeText,
  containsTag,
  findTagValue,
  hasTag,
  isContentTerm,
  isPluralNoun,
  isSeparator,
  sliceText,
  splitBefore,
  splitTerms,
  trimTerms,
} from './terms/termList.js';
import { PRODUCT_CONCEPTS } from './vocabulary/concepts.js';

const MIN_UNPUNCTUATED_ITEM_COUNT = 3;
const MAX_NAME_WORD_COUNT = 3;
const MAX_MEASURED_QUANTITY = 20;

const isProduct = (term) =>
  PRODUCT_CONCEPTS.has(term?.tags.concept) && !hasTag(term, 'categoryId', 'uncountable');

/** Tells whether a number is a price: the 4 of "buy milk 4", but not the 12 of "buy 12 eggs". */
function containsPrice(terms) {
  const isQuantity = (index) =>
    hasTag(terms[index - 1], 'times') ||
    terms
      .slice(index + 1, index + 3)
      .some(
        (term, offset) =>
          isProduct(term) && (offset === 0 || !hasTag(terms[index + 1], 'preposition')),
      );
  return (
    containsAmount(terms, AMOUNT_RANK.decimal) ||
    terms.some(
      (_, index) =>
        rankAmount(terms, index) > AMOUNT_RANK.none &&
        !isQuantity(index) &&
        !(rankAmount(terms, index) === AMOUNT_RANK.ambiguous && isContentTerm(terms[index + 1])),
    )
  );
}

export function isShoppingRequest(terms) {
  const listIndex = terms.findIndex((term) => hasTag(term, 'list'));
  if (listIndex >= 0) {
    // A list word after a noun may be what was bought: "12 for a bread basket".
    const isCompoundNoun =
      isContentTerm(terms[listIndex - 1]) && !containsTag(terms, 'add', 'need');
    return !((isCompoundNoun || containsTag(terms, 'expense')) && containsPrice(terms));
  }
  return (
    containsTag(terms, 'need', 'add') &&
    !containsTag(terms, 'expense', 'income', 'account') &&
    !containsPrice(terms)
  );
}

/** With no list named, "need" and "add" must govern short noun phrases: not "I need to call Sam". */
function isAboutShopping(terms, runs) {
  if (containsTag(terms, 'otherList')) return false;
  if (containsTag(terms, 'list')) return true;
  const governsClause = (term, index) =>
    hasTag(term, 'need') &&
    hasTag(terms[index + 1], 'to', 'offTopic') &&
    !containsTag(terms.slice(index + 1), 'need', 'add');
  const isItemName = (run) =>
    !containsTag(run, 'offTopic') &&
    (run.some(isProduct) ||
      (run.filter(isContentTerm).length <= MAX_NAME_WORD_COUNT && !containsTag(run, 'to')));
  return !terms.some(governsClause) && runs.every(isItemName);
}

/** Splits a dictated run such as "milk eggs bread", which has no separators. */
function splitProductRun(terms) {
  // Two products may be one item, as "chocolate milk" is.
  const mayBeCompound =
    terms.length < MIN_UNPUNCTUATED_ITEM_COUNT &&
    !isPluralNoun(terms[0]) &&
    !hasTag(terms[0], 'staple');
  const isRun = !mayBeCompound && terms.every(isProduct);
  return isRun ? terms.map((term) => [term]) : [terms];
}

function readItem(terms, { text }) {
  const index = terms.findIndex((term) => hasTag(term, 'number') && !term.tags.number.currencies);
  const qty = Number(terms[index]?.tags.number.text.replace(',', '.'));
  // "500 g flour" and "2% milk" are one item each.
  const isPartOfName =
    terms[index + 1]?.key === '%' ||
    (hasTag(terms[index + 1], 'measure') && qty > MAX_MEASURED_QUANTITY);
  if (!qty || isPartOfName) return { name: sliceText(text, terms), qty: 1 };
  const nameRuns = splitTerms(terms, (term) => term === terms[index]).map((run) =>
    sliceText(text, trimTerms(run, isContentTerm)),
  );
  return { name: nameRuns.join(' ').trim(), qty };
}

/** Returns the terms that name the list: "list" and a list's name beside it or after "to". */
function listTargetTerms(terms) {
  return terms.filter(
    (term, index) =>
      hasTag(term, 'list') ||
      (hasTag(term, 'listId') &&
        (containsTag(terms.slice(Math.max(0, index - 2), index + 2), 'list') ||
          hasTag(terms[index - 1], 'to'))),
  );
}

/** Lists the items of one verb. What follows the list's name is a remark, unless "and" joins it. */
function readPhraseRuns(phrase, targetTerms) {
  return splitTerms(phrase, (term) => targetTerms.includes(term))
    .filter((part) => part.some(isContentTerm))
    .filter((part, index) => index === 0 || hasTag(part[0], 'and') || isProduct(part[0]))
    .flatMap((part) => splitTerms(part, (term) => isSeparator(term) || hasTag(term, 'date')))
    .filter((run) => run.some(isContentTerm))
    .map((run) => trimTerms(run, (term) => isContentTerm(term) || hasTag(term, 'number')))
    .flatMap(splitProductRun);
}

/** Lists the objects of "add" and "need", or else what precedes them: "is milk on the list? Add it". */
function listItemRuns(terms, targetTerms) {
  const [preamble, ...phrases] = splitBefore(terms, (term) =>
    hasTag(term, 'add', 'need', 'removal', 'condition'),
  );
  const preambleRuns = readPhraseRuns(preamble, targetTerms);
  const runs = phrases
    .filter(([verb]) => hasTag(verb, 'add', 'need'))
    .flatMap((phrase) => readPhraseRuns(phrase, targetTerms));
  return runs.length > 0
    ? [...preambleRuns.filter((run) => run.every(isProduct)), ...runs]
    : preambleRuns;
}

/** Returns one shopping item draft for each thing that `terms` name. */
export function parseShoppingItems(terms, context) {
  const targetTerms = listTargetTerms(terms);
  const listId = findTagValue(targetTerms, 'listId') ?? context.shoppingLists[0]?.id;
  const runs = listItemRuns(terms, targetTerms);
  if (!isAboutShopping(terms, runs)) return [];
  return runs
    .map((run) => readItem(run, context))
    .map(({ name, qty }) => buildShoppingItemDraft({ listId, name: capitalizeText(name), qty }));
}
