import { findPreposition } from '../terms/accounts.js';
import { detectLanguage } from '../terms/languages.js';
import { tagPhrases } from '../terms/lexicon.js';
import { containsTag, hasTag, isSubject } from '../terms/termList.js';
import { tokenize } from '../terms/tokenize.js';
import { CONCEPT_FALLBACKS, DOMINANT_CONCEPTS, GENERIC_CONCEPTS } from '../vocabulary/concepts.js';

const SUBJECT_RANK = { generic: 1, modifier: 2, merchant: 3, keyword: 4, name: 5, dominant: 6 };
const LIST_PUNCTUATION_PATTERN = /[/,]/;

function listNameConcepts({ name, defaultKey }, locale) {
  const tokens = tokenize(name);
  const terms = tagPhrases(tokens, [detectLanguage(tokens, locale).lexicon]);
  const concepts = terms.map(({ tags }) => tags.concept).filter(Boolean);
  if (concepts.length === 0)
    return containsTag(terms, 'catchAll') ? ['other'] : [defaultKey].filter(Boolean);
  // "Car insurance" is about insurance, while "Gifts & charity" is about both.
  const isList = containsTag(terms, 'and') || LIST_PUNCTUATION_PATTERN.test(name);
  const dominantConcept = !isList && concepts.findLast((concept) => DOMINANT_CONCEPTS.has(concept));
  return dominantConcept ? [dominantConcept] : concepts;
}

/** Tells whether the noun only qualifies another: "airport" in "airport parking", "bar" in "Uber from the bar". */
function isModifier(terms, index) {
  const { concept, merchant } = terms[index + 1]?.tags ?? {};
  const precedesHeadNoun = concept && !GENERIC_CONCEPTS.has(concept) && !merchant;
  return precedesHeadNoun || hasTag(findPreposition(terms, index), 'from', 'to');
}

function rankSubject(terms, index, { isHeadFinal }) {
  const { concept, categoryId, merchant, catchAll } = terms[index].tags;
  if (DOMINANT_CONCEPTS.has(concept)) return SUBJECT_RANK.dominant;
  if (GENERIC_CONCEPTS.has(concept) || catchAll) return SUBJECT_RANK.generic;
  if (isHeadFinal && isModifier(terms, index)) return SUBJECT_RANK.modifier;
  if (categoryId && (!concept || !findPreposition(terms, index))) return SUBJECT_RANK.name;
  return merchant ? SUBJECT_RANK.merchant : SUBJECT_RANK.keyword;
}

/** Lists the terms that name a category or a concept, the most specific first. */
export function rankSubjects(terms, language) {
  const getRank = (term) => rankSubject(terms, terms.indexOf(term), language);
  return terms.filter(isSubject).sort((left, right) => getRank(right) - getRank(left));
}

/** Maps words to the household's categories: by name, then by concept. */
export function createCategoryMatcher({ categories, locale, language }) {
  const candidates = categories
    .map((category) => ({ ...category, concepts: listNameConcepts(category, locale) }))
    .sort((left, right) => left.concepts.length - right.concepts.length);
  const listByKind = (kind) => candidates.filter((category) => category.kind === kind);

  function findByConcept(concept, kind) {
    return (
      [concept, ...(CONCEPT_FALLBACKS[concept] ?? [])]
        .map((name) => listByKind(kind).find(({ concepts }) => concepts.includes(name)))
        .find(Boolean)?.id ?? null
    );
  }

  function findByTerms(terms, kind) {
    return (
      rankSubjects(terms, language)
        .map(
          ({ tags }) =>
            listByKind(kind).find(({ id }) => id === tags.categoryId)?.id ??
            findByConcept(tags.concept, kind),
        )
        .find(Boolean) ?? null
    );
  }

  /** A known purchase that no category fits goes to "Other". An unknown one stays uncategorized. */
  function findForEntry(terms, kind) {
    const categoryId = findByTerms(terms, kind);
    if (categoryId) return categoryId;
    if (kind === 'income') return findByConcept('other_income', kind);
    return terms.some(isSubject) ? findByConcept('other', kind) : null;
  }

  return { findByTerms, findForEntry };
}
