import { cleanText, joinNoteParts } from '../values/text.js';

const LIST_SECTION_PATTERN =
  /^type: ?(cat|class|tag|memorized|security|prices|budget|invitem|template)/;
const INVESTMENT_SECTION_PATTERN = /^type: ?(invst|port|401|mutual)/;

/** Splits the text into `^`-terminated entries of `{ code, value }` fields. */
function listEntries(text) {
  const entries = [];
  let section = '';
  let openEntry = null;
  text.split('\n').forEach((rawLine, lineIndex) => {
    const lineText = cleanText(rawLine);
    if (lineText.startsWith('!')) {
      if (!/^!(option|clear)/i.test(lineText)) section = lineText.slice(1).toLowerCase();
      openEntry = null;
    } else if (lineText.startsWith('^')) {
      openEntry = null;
    } else if (lineText) {
      const field = { code: lineText[0], value: lineText.slice(1).trim() };
      // A second date means that the previous entry lost its terminator.
      if (!openEntry || (field.code === 'D' && getField(openEntry, 'D') !== undefined)) {
        openEntry = { line: lineIndex + 1, section, fields: [] };
        entries.push(openEntry);
      }
      openEntry.fields.push(field);
    }
  });
  return entries;
}

function getField(entry, code) {
  return entry.fields.find((field) => field.code === code)?.value;
}

/** A category is written `Parent:Child/Class`, and a transfer `[Account]/Class`. */
function parseCategoryField(value = '') {
  const [, otherAccountName] = /^\[([^\]]*)\]/.exec(value) ?? [];
  if (otherAccountName) return { otherAccountName };
  return { categoryName: value.split('/')[0].split(':').at(-1).trim() };
}

function listSplits({ fields }) {
  const splits = [];
  let categoryName;
  for (const { code, value } of fields) {
    if (code === 'S') categoryName = parseCategoryField(value).categoryName;
    if (code === '$') splits.push({ categoryName, amountText: value });
  }
  return splits;
}

function buildRecord(entry, accountName) {
  const payee = getField(entry, 'P') ?? '';
  const category = parseCategoryField(getField(entry, 'L'));
  const splits = listSplits(entry);
  const transferKind = /^opening balance$/i.test(payee) ? 'opening_balance' : 'transfer';
  return {
    line: entry.line,
    cells: entry.fields.map(({ value }) => value),
    skipReason: INVESTMENT_SECTION_PATTERN.test(entry.section) ? 'investment' : null,
    dateText: getField(entry, 'D') ?? '',
    amountText: getField(entry, 'T') ?? getField(entry, 'U'),
    note: joinNoteParts([payee, getField(entry, 'M')]),
    accountName,
    ...category,
    kind: category.otherAccountName && splits.length < 2 ? transferKind : null,
    splits,
  };
}

/** Reads the bank, cash, card, asset and liability registers of a Quicken Interchange file. */
export function readQifStatement(text) {
  const records = [];
  let accountName;
  for (const entry of listEntries(text)) {
    if (entry.section === 'account') accountName = getField(entry, 'N');
    else if (!LIST_SECTION_PATTERN.test(entry.section))
      records.push(buildRecord(entry, accountName));
  }
  return { records, defaults: { amountSign: 'asWritten' } };
}
