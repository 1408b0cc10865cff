import { XMLParser } from 'fast-xml-parser';

import { StatementError } from '../statementError.js';
import { parseCurrencyText } from '../values/currencyText.js';
import { parseDirectionText } from '../values/keywordText.js';
import { joinNoteParts } from '../values/text.js';
import { createLineCounter } from './lineCounter.js';

const PARSER_OPTIONS = {
  alwaysCreateTextNode: true,
  captureMetaData: true,
  htmlEntities: true,
  ignoreAttributes: (name) => name !== 'Ccy',
  parseTagValue: false,
  removeNSPrefix: true,
};
const STATEMENT_PATHS = [
  'BkToCstmrStmt/Stmt',
  'BkToCstmrAcctRpt/Rpt',
  'BkToCstmrDbtCdtNtfctn/Ntfctn',
];

/** Every element at a `/`-separated path. Any step may repeat. */
function selectElements(element, path) {
  return path
    .split('/')
    .reduce((parents, name) => parents.flatMap((parent) => parent[name] ?? []), [element]);
}

function selectTexts(element, ...paths) {
  return paths.flatMap((path) =>
    selectElements(element, path).flatMap((node) => node['#text'] || []),
  );
}

function buildNote(entry, sign) {
  const party = `NtryDtls/TxDtls/RltdPties/${sign < 0 ? 'Cdtr' : 'Dbtr'}`;
  const remittanceText = selectTexts(entry, 'NtryDtls/TxDtls/RmtInf/Ustrd').join(' ');
  const [additionalText] = selectTexts(
    entry,
    'AddtlNtryInf',
    'NtryDtls/TxDtls/AddtlTxInf',
    'NtryDtls/TxDtls/RmtInf/Strd/AddtlRmtInf',
    'NtryDtls/TxDtls/RmtInf/Strd/CdtrRefInf/Ref',
  );
  const partyNames = new Set(selectTexts(entry, `${party}/Nm`, `${party}/Pty/Nm`));
  return joinNoteParts([[...partyNames].join(', '), remittanceText || additionalText]);
}

// A batch entry stays one record: its amount is what the account was charged. A reversal needs no
// handling, since `CdtDbtInd` gives the direction of the reversing entry itself.
function buildRecord(entry, statement, line) {
  const [dateText = ''] = selectTexts(
    entry,
    'BookgDt/Dt',
    'BookgDt/DtTm',
    'ValDt/Dt',
    'ValDt/DtTm',
  );
  const [amountText = ''] = selectTexts(entry, 'Amt');
  const [status = 'BOOK'] = selectTexts(entry, 'Sts', 'Sts/Cd');
  const [accountCurrency = ''] = selectTexts(statement, 'Acct/Ccy');
  const sign = parseDirectionText(selectTexts(entry, 'CdtDbtInd')[0] ?? '');
  const note = buildNote(entry, sign);
  return {
    line,
    cells: [dateText, amountText, note],
    skipReason: status === 'BOOK' ? null : 'notCompleted',
    dateText,
    amountText,
    sign,
    currency: parseCurrencyText(selectElements(entry, 'Amt')[0]?.['@_Ccy'] ?? accountCurrency),
    accountName: selectTexts(statement, 'Acct/Id/IBAN', 'Acct/Id/Othr/Id')[0],
    note,
  };
}

function parseDocument(text) {
  try {
    const root = new XMLParser(PARSER_OPTIONS).parse(text, true);
    return root.Document ?? root;
  } catch (cause) {
    throw new StatementError('damagedFile', `The CAMT file is not valid XML: ${cause.message}`, {
      cause,
    });
  }
}

/** Reads ISO 20022 CAMT.053 statements, and the reports (052) and notifications (054) like them. */
export function readCamtStatement(text) {
  const xmlOffset = text.indexOf('<');
  const document = parseDocument(text.slice(xmlOffset, text.lastIndexOf('>') + 1));
  const getLine = createLineCounter(text);
  const metadataKey = XMLParser.getMetaDataSymbol();
  const records = STATEMENT_PATHS.flatMap((path) => selectElements(document, path)).flatMap(
    (statement) =>
      selectElements(statement, 'Ntry').map((entry) =>
        buildRecord(entry, statement, getLine(xmlOffset + (entry[metadataKey]?.startIndex ?? 0))),
      ),
  );
  return { records, defaults: { decimalSeparator: '.', amountSign: 'asWritten' } };
}
