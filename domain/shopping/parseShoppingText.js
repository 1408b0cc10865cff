const LIST_MARKER = /^(?:[-–—*•·▪◦☐☑✓✔]\s*|\[[ xX]?\]\s*|\d+[.)]\s+)+/;
const QUANTITY = /^(?:\d+(?:[.,]\d{0,3})?|[.,]\d{1,3})$/;
// "1,000" is ambiguous and "18650" is not a count, so both stay in the name, as does "1 1/2".
const LEADING_QUANTITY = /^(\d{1,4}(?:[.,]\d{1,2})?)(?:\s*[x×*])? (?!\d\/\d|[¼½¾⅓⅔])(.+)$/i;
const TRAILING_QUANTITY = /^(.+?) [x×*] ?(\d{1,4}(?:[.,]\d{1,2})?)$/i;
// "500 g flour" is one item of that size, not 500 items.
const MEASUREMENT_UNIT =
  /^(?:%|[km]?g|gr|grams?|gram[om]e?s?|kilos?|[mcd]?l|lt|lit(?:er|re|ro)s?|oz|lbs?|γρ|γραμμάρια|κιλ[όά]|λίτρ[οα])\.?\s/i;

/** Reads a quantity with either decimal mark. Other text gives NaN, which the schema rejects. */
export function parseQuantity(text) {
  return QUANTITY.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;
}

function parseShoppingLine(line) {
  const [, trailingName, trailingQuantity] = line.match(TRAILING_QUANTITY) ?? [];
  if (trailingName) return { name: trailingName, qty: parseQuantity(trailingQuantity) };
  const [, leadingQuantity, leadingName] = line.match(LEADING_QUANTITY) ?? [];
  if (!leadingName || MEASUREMENT_UNIT.test(leadingName)) return { name: line, qty: 1 };
  return { name: leadingName, qty: parseQuantity(leadingQuantity) };
}

/** Returns an unvalidated `{ name, qty }` for each non-blank line of typed or pasted `text`. */
export function parseShoppingText(text) {
  return text
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) => line.replace(/\s+/g, ' ').trim().replace(LIST_MARKER, ''))
    .filter(Boolean)
    .map(parseShoppingLine);
}
