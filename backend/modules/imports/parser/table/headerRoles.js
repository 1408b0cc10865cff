import { HEADER_SYNONYMS } from '../data/headerSynonyms.js';
import { parseCurrencyText } from '../values/currencyText.js';
import { normalizeLabel, parseLabelList } from '../values/text.js';

const MAX_HEADER_LENGTH = 80;
const MIN_WORD_LENGTH = 4;
const MIN_COMPOUND_PART_LENGTH = 5;
/** A header that contains a synonym of one of these roles has no other role. */
export const EXCLUDING_ROLES = ['balance', 'foreignAmount', 'fee', 'otherAmount', 'identifier'];

/** Added to the rank of a header that only contains a synonym. */
export const PARTIAL_MATCH_RANK = 1000;

let synonymIndex;

function buildSynonymIndex() {
  const synonyms = Object.entries(HEADER_SYNONYMS).flatMap(([role, list]) =>
    parseLabelList(list).map((label, rank) => ({ role, label, rank, key: toHeaderKey(label) })),
  );
  return { synonyms, keys: new Set(synonyms.map(({ key }) => key)) };
}

export function toHeaderKey(header) {
  return normalizeLabel(header).replaceAll(' ', '');
}

function containsSynonym(paddedLabel, { role, label }) {
  if (/\p{Ideographic}/u.test(label)) return paddedLabel.includes(label);
  if (label.length >= MIN_COMPOUND_PART_LENGTH) {
    return paddedLabel.includes(` ${label}`) || paddedLabel.includes(`${label} `);
  }
  const acceptsShortWord = ['debit', 'credit', ...EXCLUDING_ROLES].includes(role);
  return (
    (label.length >= MIN_WORD_LENGTH || acceptsShortWord) && paddedLabel.includes(` ${label} `)
  );
}

function collectRanks(synonyms, baseRank) {
  const ranks = {};
  for (const { role, rank } of synonyms) ranks[role] ??= baseRank + rank;
  return ranks;
}

/** `Balance amount` is a balance, `Payee IBAN` an identifier, and `Debit/credit` is neither. */
function resolveOverlaps(ranks) {
  const excludingRole = EXCLUDING_ROLES.find((role) => role in ranks);
  if (excludingRole) return { [excludingRole]: ranks[excludingRole] };
  const { debit, credit } = ranks;
  if (debit === undefined || credit === undefined) return ranks;
  return { amount: debit, direction: debit, ...ranks };
}

/** The roles that a header may name, as `{ [role]: rank }`. A lower rank is a better match. */
export function findHeaderRoles(header) {
  if (!header || header.length > MAX_HEADER_LENGTH) return {};
  synonymIndex ??= buildSynonymIndex();
  const label = normalizeLabel(header.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'));
  const bareLabel = label
    .replace(/(?: in| en)? (\p{L}+)$/u, (suffix, word) => (parseCurrencyText(word) ? '' : suffix))
    .replace(/ ?\d+$/, '');
  const key = [label, bareLabel].map(toHeaderKey).find((item) => synonymIndex.keys.has(item));
  const { synonyms } = synonymIndex;
  if (key)
    return collectRanks(
      synonyms.filter((synonym) => synonym.key === key),
      0,
    );
  const containedSynonyms = synonyms.filter((synonym) =>
    containsSynonym(` ${bareLabel} `, synonym),
  );
  return resolveOverlaps(collectRanks(containedSynonyms, PARTIAL_MATCH_RANK));
}
