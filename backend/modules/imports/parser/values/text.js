import { foldText } from '@kinpurse/domain';

const IRREGULAR_TEXT_PATTERN = /[^ -~]| {2}/;

/** Composes accents, and collapses whitespace and control characters into single spaces. */
export function cleanText(text) {
  if (!IRREGULAR_TEXT_PATTERN.test(text)) return text.trim();
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\p{Bidi_Control}\u200b]+/gu, ' ')
    .trim();
}

/** The comparison key of a header or keyword: no case, accents or punctuation. */
export function normalizeLabel(text) {
  return foldText(text)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Normalizes a comma-separated list of labels. */
export function parseLabelList(text) {
  return text.split(',').map(normalizeLabel).filter(Boolean);
}

/** Joins payee, description and memo, leaving out a part that another one contains. */
export function joinNoteParts(parts) {
  const uniqueParts = [...new Set(parts.filter(Boolean).map(cleanText))];
  return uniqueParts
    .filter((part) => part && !uniqueParts.some((other) => other !== part && other.includes(part)))
    .join(' · ');
}
