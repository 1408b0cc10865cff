import { LAYOUTS } from '../data/layouts.js';
import { toHeaderKey } from './headerRoles.js';

const UNKNOWN_LAYOUT = { name: null, columns: {}, rules: [], sides: null, defaults: {} };

function findHeaderIndex(headerKeys, { translations }, header) {
  const acceptedKeys = [header, ...(translations?.[header] ?? [])].map(toHeaderKey);
  return headerKeys.findIndex((key) => acceptedKeys.includes(key));
}

/** The layout that `headers` belong to, with its header names replaced by column indexes. */
export function matchLayout(headers) {
  const headerKeys = headers.map(toHeaderKey);
  const layout = LAYOUTS.find((item) =>
    item.headers.every((header) => findHeaderIndex(headerKeys, item, header) !== -1),
  );
  if (!layout) return UNKNOWN_LAYOUT;

  const findIndex = (header) => findHeaderIndex(headerKeys, layout, header);
  const resolveColumns = (columns = {}) =>
    Object.fromEntries(
      Object.entries(columns).map(([role, names]) => {
        const indexes = names.map(findIndex).filter((index) => index !== -1);
        return [role, role === 'note' ? indexes : (indexes[0] ?? null)];
      }),
    );
  const resolveRule = (rule) => ({
    ...rule,
    columnIndex: findIndex(rule.column),
    columns: resolveColumns(rule.columns),
  });
  const { name, dateOrder, decimalSeparator, amountSign = 'asWritten', isAmountUnsigned } = layout;
  return {
    name,
    isAmountUnsigned,
    columns: resolveColumns(layout.columns),
    rules: layout.rules?.map(resolveRule) ?? [],
    sides: layout.sides?.map(resolveRule) ?? null,
    defaults: { dateOrder, decimalSeparator, amountSign },
  };
}
