import { isSupportedCurrency } from '@kinpurse/domain';

/** Only symbols that name one currency: `$` and `kr` are shared by many. */
const CURRENCIES_BY_SYMBOL = new Map([
  ['€', 'EUR'],
  ['EURO', 'EUR'],
  ['EUROS', 'EUR'],
  ['ΕΥΡΏ', 'EUR'],
  ['ΕΥΡΩ', 'EUR'],
  ['£', 'GBP'],
  ['₹', 'INR'],
  ['₽', 'RUB'],
  ['RUR', 'RUB'],
  ['₺', 'TRY'],
  ['₴', 'UAH'],
  ['R$', 'BRL'],
  ['ZŁ', 'PLN'],
  ['KČ', 'CZK'],
  ['FT', 'HUF'],
]);

/** The ISO 4217 code that `text` names, or null. */
export function parseCurrencyText(text) {
  const code = text.toUpperCase();
  return isSupportedCurrency(code) ? code : (CURRENCIES_BY_SYMBOL.get(code) ?? null);
}

/** The currency in a header such as `Amount (EUR)` or `Betrag in €`, or null. */
export function findCurrencyInHeader(header) {
  return (
    (header.match(/(?<!\p{L})[A-Z]{3}(?!\p{L})|(?<=\()[A-Za-z]{3}(?=\))|[€£]/gu) ?? [])
      .map(parseCurrencyText)
      .find(Boolean) ?? null
  );
}
