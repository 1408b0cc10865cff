import { parseCurrencyText } from '../values/currencyText.js';
import { cleanText, joinNoteParts } from '../values/text.js';
import { createLineCounter } from './lineCounter.js';

// OFX 1 is SGML whose end tags are optional, and banks leave values empty and `&` and `<` unescaped.
// Tree parsers reject such files, and a flat scan of tags is all that a statement needs.
const TAG_PATTERN = /<(\/?)([A-Z][\w.]{0,40}) ?\/?>(?:\s*<!\[CDATA\[([^]{0,2000}?)\]\]>)?/gi;
const NAMED_ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'", nbsp: ' ' };
const STATEMENT_TAGS = new Set(['STMTRS', 'CCSTMTRS', 'INVSTMTRS']);
const SKIP_REASONS_BY_ENTRY_TAG = new Map([
  ['STMTTRN', null],
  ['STMTTRNP', 'notCompleted'],
  ['INVTRAN', 'investment'],
]);
const ENTRY_LIST_TAGS = new Set(['BANKTRANLIST', 'BANKTRANLISTP', 'INVTRANLIST']);
const OUTFLOW_TYPE_PATTERN =
  /^(DEBIT|DIRECTDEBIT|PAYMENT|REPEATPMT|CHECK|CASH|ATM|POS|FEE|SRVCHG)$/i;

function decodeEntities(text) {
  return text
    .replace(/&#(x[\da-f]{1,4}|\d{1,5});/gi, (_, code) => String.fromCodePoint(Number(`0${code}`)))
    .replace(/&(amp|lt|gt|quot|apos|nbsp);/g, (_, name) => NAMED_ENTITIES[name]);
}

function* scanTags(text) {
  const matches = text.matchAll(TAG_PATTERN);
  let match = matches.next().value;
  while (match) {
    const nextMatch = matches.next().value;
    const [markup, slash, name, characterData] = match;
    const content = text.slice(match.index + markup.length, nextMatch?.index);
    yield {
      name: name.toUpperCase(),
      isEnd: slash === '/',
      value: cleanText(characterData ?? decodeEntities(content.split('<!--')[0].trim())),
      offset: match.index,
    };
    match = nextMatch;
  }
}

/** Collects each entry's values by tag name, with the values of the statement around it. */
function listEntries(text) {
  const getLine = createLineCounter(text);
  const entries = [];
  let statement = {};
  let openEntry = null;
  for (const { name, isEnd, value, offset } of scanTags(text)) {
    if (SKIP_REASONS_BY_ENTRY_TAG.has(name) && !isEnd) {
      const skipReason = SKIP_REASONS_BY_ENTRY_TAG.get(name);
      openEntry = { line: getLine(offset), skipReason, statement, values: {} };
      entries.push(openEntry);
    } else if (SKIP_REASONS_BY_ENTRY_TAG.has(name) || ENTRY_LIST_TAGS.has(name)) {
      openEntry = null;
    } else if (STATEMENT_TAGS.has(name)) {
      openEntry = null;
      statement = {};
    } else if (!isEnd && value) {
      (openEntry?.values ?? statement)[name] ??= value;
    }
  }
  if (openEntry) openEntry.skipReason = 'truncated';
  return entries;
}

/** Reads OFX 1 (SGML), OFX 2 (XML) and QFX. */
export function readOfxStatement(text) {
  const entries = listEntries(text);
  // Some banks write every amount unsigned, against the specification.
  const hasSigns = entries.some(({ values }) => values.TRNAMT?.includes('-'));
  const hasOutflowTypes = entries.some(({ values }) => values.TRNTYPE === 'DEBIT');
  const getDirection = (type = '') => (OUTFLOW_TYPE_PATTERN.test(type) ? -1 : 1);

  const records = entries.map(({ line, skipReason, statement, values }) => {
    const dateText = values.DTPOSTED ?? values.DTUSER ?? '';
    return {
      line,
      cells: Object.values(values),
      skipReason,
      dateText: dateText.replace(/^(\d{4})(\d{2})(\d{2}).*/, '$1-$2-$3'),
      amountText: values.TRNAMT,
      sign: !hasSigns && hasOutflowTypes ? getDirection(values.TRNTYPE) : undefined,
      currency: parseCurrencyText(statement.CURDEF ?? ''),
      accountName: statement.ACCTID,
      note: joinNoteParts([values.NAME, values.EXTDNAME, values.MEMO]),
    };
  });
  return { records, defaults: { decimalSeparator: '.', amountSign: 'asWritten' } };
}
