import { findPreposition } from '../terms/accounts.js';
import { detectLanguage } from '../terms/languages.js';
import { tagPhrases } from '../terms/lexicon.js';
import { hasTag, isSubject } from '../terms/termList.js';
import { tokenize } from '../terms/tokenize.js';
import { CONCEPT_FALLBACKS, DOMINANT_CONCEPTS, GENERIC_CONCEPTS } from '../vocabulary/concepts.js';

function listNameConcepts({ name, defaultKey }, locale) {
  const tokens = tokenize(name);
  const terms = tagPhrases(tokens, [detectLanguage(tokens, locale).lexicon]);
  const concepts = terms.map(({ tags }) => tags.concept).filter(Boolean);
  // "Car insurance" is about insurance, while "Gifts & charity" is about both.
  const isList = terms.some((term) => hasTag(term, 'and')) || /[/,]/.test(name);
  const dominantConcept = !isList && concepts.findLast((concept) => DOMINANT_CONCEPTS.has(concept));
  if (dominantConcept) return [dominantConcept];
  return concepts.length > 0 || !defaultKey ? concepts : [defaultKey];
}

function scoreSubject(terms, index, { isHeadFinal }) {
  const { concept, categoryId } = terms[index].tags;
  if (DOMINANT_CONCEPTS.has(concept)) return 6;
  if (GENERIC_CONCEPTS.has(concept)) return 1;
  const nextConcept = terms[index + 1]?.tags.concept;
  // The head of "airport parking" is its last noun.
  if (
    isHeadFinal &&
    nextConcept &&
    !GENERIC_CONCEPTS.has(nextConcept) &&
    !terms[index + 1].tags.merchant
  )
    return 2;
  if (categoryId && (!concept || !findPreposition(terms, index))) return 5;
  return terms[index].tags.merchant ? 3 : 4;
}

/** Lists the terms that name a category or a concept, the most specific first. */
export function rankSubjects(terms, language) {
  return terms
    .map(
      (term, index) =>
        isSubject(term) && {
          term,
          score: scoreSubject(terms, index, language),
        },
    )
    .filter(Boolean)
    .sort((left, right) => right.score - left.score)
    .map(({ term }) => term);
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

  return { findByConcept, findByTerms };
}
