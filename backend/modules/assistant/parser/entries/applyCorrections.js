import { containsTag, hasTag, isContentTerm, isSubject, splitClauses } from '../terms/termList.js';

/** Applies a spoken correction: "spent 20 on lunch, no wait, 25" becomes "spent 25 on lunch". */
export function applyCorrections(terms) {
  const isFieldTerm = (term) => hasTag(term, 'number', 'date', 'account') || isContentTerm(term);
  return terms.reduce((keptTerms, term, index) => {
    const earlierTerm = hasTag(term, 'number') && keptTerms.findLast(({ tags }) => tags.number);
    const gapIndex = keptTerms.findLastIndex(isFieldTerm) + 1;
    const isCorrection =
      earlierTerm &&
      containsTag(keptTerms.slice(gapIndex), 'correction') &&
      ((keptTerms[gapIndex - 1] === earlierTerm && !keptTerms.some(isSubject)) ||
        !splitClauses(terms.slice(index))[0].some(isSubject));
    if (!isCorrection) return [...keptTerms, term];

    const currencies = term.tags.number.currencies ?? earlierTerm.tags.number.currencies;
    return keptTerms.slice(0, gapIndex).with(keptTerms.indexOf(earlierTerm), {
      ...earlierTerm,
      tags: { number: { ...term.tags.number, currencies } },
    });
  }, []);
}
