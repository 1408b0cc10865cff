import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';

import { countMatches } from '../../aggregates.js';
import { assertRowCount, MAX_LINE_COUNT } from '../limits.js';
import { isDataRow, isHeaderRow } from '../table/classifyRows.js';
import { cleanText } from '../values/text.js';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 32_768;
const FORMULA_STRING_PATTERN = /^(?:="([^"]*)"|"")$/;
const ESCAPED_CELL_PATTERN = /^'(?='*[=+\-@]|\d[\d.,/-]*$)/;
const ESCAPED_FRAGMENT_PATTERN = /([;\n])'(?=[ '"]*[=+\-@])/g;

/** Removes the `="…"` wrapper and the apostrophe that keep a spreadsheet from evaluating a cell. */
function cleanCell(cell) {
  return cleanText(cell.replace(ESCAPED_FRAGMENT_PATTERN, '$1'))
    .replace(FORMULA_STRING_PATTERN, '$1')
    .replace(ESCAPED_CELL_PATTERN, '');
}

/** A quote opens a field only as its first character, but some banks write `a, "b, c"`. */
function removePaddingBeforeQuotes(text, delimiter) {
  return text.replace(new RegExp(`(^|[${delimiter}]) +"(?!")`, 'gm'), '$1"');
}

function splitSingleLine(lineText, delimiter) {
  const { data, errors } = Papa.parse(lineText, { delimiter });
  if (!errors.some(({ code }) => code === 'MissingQuotes')) return data[0] ?? [];
  return lineText.split(delimiter).map((cell) => cell.replace(/^"|"$/g, ''));
}

function splitRows(sourceText, delimiter) {
  const text = removePaddingBeforeQuotes(sourceText, delimiter);
  const rows = [];
  let line = 1;
  let offset = 0;

  function addRow(rawCells, lineCount) {
    const cells = rawCells.map(cleanCell);
    if (cells.some(Boolean)) rows.push({ line, cells });
    assertRowCount(rows.length, MAX_LINE_COUNT);
    line += lineCount;
  }

  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      const lineTexts = text.slice(offset, meta.cursor).replace(/\n$/, '').split('\n');
      offset = meta.cursor;
      // An unbalanced quote would otherwise absorb the following rows into one cell.
      const isWholeRow = (lineText) => {
        const cells = splitSingleLine(lineText, delimiter);
        return cells.length === data.length && isDataRow(cells);
      };
      const hasUnbalancedQuote =
        errors.length > 0 || (lineTexts.length > 1 && lineTexts.filter(Boolean).every(isWholeRow));
      if (!hasUnbalancedQuote) addRow(data, lineTexts.length);
      else lineTexts.forEach((lineText) => addRow(splitSingleLine(lineText, delimiter), 1));
    },
  });
  return rows;
}

/** Counts rows that read as statement rows. Rows with several cells only break a tie. */
function scoreDelimiter(sampleText, delimiter) {
  const rows = splitRows(sampleText, delimiter);
  return (
    countMatches(rows, ({ cells }) => isDataRow(cells) || isHeaderRow(cells)) +
    countMatches(rows, ({ cells }) => cells.length > 1) / (rows.length + 1)
  );
}

function splitWithBestDelimiter(text) {
  const sampleText = text.slice(0, SAMPLE_LENGTH);
  const delimiter = maxBy(DELIMITERS, (item) => scoreDelimiter(sampleText, item));
  return splitRows(text, delimiter);
}

/** A spreadsheet that expected another delimiter keeps each whole line in its first column. */
export function splitSingleColumnRows(rows) {
  if (rows.some(({ cells }) => cells.findLastIndex(Boolean) > 0)) return rows;
  const text = rows.map(({ cells }) => cells[0]).join('\n');
  return splitWithBestDelimiter(text).map(({ line, cells }) => ({
    line: rows[line - 1].line,
    cells,
  }));
}

/** Reads CSV or TSV text with `\n` line ends as one sheet of non-blank `{ line, cells }` rows. */
export function readDelimitedSheets(text) {
  return [{ name: null, rows: splitSingleColumnRows(splitWithBestDelimiter(text)) }];
}
