// A translation key cannot contain the separators themselves.
const SEPARATOR_KEYS = { '.': 'point', ',': 'comma' };

export function getFormatLabel(t, field, value) {
  return t(`formats.${field}.${SEPARATOR_KEYS[value] ?? value}`);
}

export function getColumnLabel(t, { header, index }) {
  return header || t('mapping.columnNumber', { number: index + 1 });
}
