/** What Excel and banks write. */
export const COMMON_ENCODINGS = [
  ...['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'utf-32'],
  ...['windows-1252', 'windows-1251', 'windows-1253', 'windows-1254'],
];

/** Short French or Nordic text resembles these, so each is a candidate only in its own region. */
export const ENCODING_BY_CURRENCY = {
  CZK: 'windows-1250',
  HUF: 'windows-1250',
  PLN: 'windows-1250',
  RON: 'windows-1250',
  RSD: 'windows-1250',
  JPY: 'cp932',
  CNY: 'gb18030',
};
