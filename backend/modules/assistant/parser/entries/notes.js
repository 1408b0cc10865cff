import { LIMITS } from '@kinpurse/domain';
import {
  capitalizeText,
  hasTag,
  isContentTerm,
  sliceText,
  splitTerms,
  trimTerms,
} from '../terms/termList.js';

/** Returns the entry's own words, without those that another field of the draft holds. */
export function buildNote(terms, amountTerm, { text }) {
  const isFieldTerm = (term) => term === amountTerm || hasTag(term, 'date', 'account');
  const isNoteTerm = (term) => isContentTerm(term) || hasTag(term, 'number', 'ordinal');
  const runs = splitTerms(terms, isFieldTerm).filter((run) => run.some(isContentTerm));
  const note = runs
    .map((run, index) => {
      // A later run keeps its preposition: "lunch 12 with Sam" becomes "Lunch with Sam".
      const lastIndex = run.findLastIndex(isNoteTerm);
      const isLinkingTerm = (term) =>
        index > 0 && hasTag(term, 'preposition', 'from', 'to', 'article');
      return sliceText(
        text,
        trimTerms(run.slice(0, lastIndex + 1), (term) => isNoteTerm(term) || isLinkingTerm(term)),
      );
    })
    .join(' ');
  return capitalizeText(note).slice(0, LIMITS.noteLength);
}
