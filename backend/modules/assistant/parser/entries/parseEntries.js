import { buildTransactionDraft, sumAmounts } from '@kinpurse/domain';
import { findPreposition } from '../terms/accounts.js';
import { containsTag, findTagged, findTagValue, hasTag, isContentTerm } from '../terms/termList.js';
import { findAmountTerm, hasCompetingAmounts, readAmountMinor } from './amounts.js';
import { applyCorrections } from './applyCorrections.js';
import { resolveEntryAccount, resolveTransferAccounts } from './entryAccounts.js';
import { classifyEntry } from './entryType.js';
import { isAboutMoney } from './isAboutMoney.js';
import { buildNote } from './notes.js';
import { selectFactualTerms } from './selectFactualTerms.js';
import { splitEntries } from './splitEntries.js';
import { MONEY_VERB_TAGS } from './verbTags.js';

const isBeforeAmount = (entry, term) => entry.indexOf(term) < entry.indexOf(findAmountTerm(entry));

/** The verb of "sold a chair for 20 and a table for 50" also governs the entries that have none. */
function listSharedVerbs(entries, index) {
  const entry = entries
    .slice(0, index + 1)
    .findLast((terms) => containsTag(terms, ...MONEY_VERB_TAGS));
  return (entry ?? []).filter((term) => hasTag(term, 'distributive'));
}

/** A date holds until the next one. A date that ends the sentence also covers what precedes it. */
function findEntryDate(entries, index) {
  const earlierEntry = entries.slice(0, index + 1).findLast((entry) => containsTag(entry, 'date'));
  if (earlierEntry) return findTagValue(earlierEntry, 'date');
  const lastDateTerm = findTagged(entries.at(-1), 'date');
  return lastDateTerm && !isBeforeAmount(entries.at(-1), lastDateTerm)
    ? lastDateTerm.tags.date
    : null;
}

/** The sentence's only account covers every entry if it opens the sentence, or ends it: "…, by card". */
function findEntryMention(entries, index, context) {
  const ownMention = findTagValue(entries[index], 'account');
  const mentioningEntries = entries.filter((entry) => containsTag(entry, 'account'));
  if (ownMention || mentioningEntries.length !== 1) return ownMention;

  const [entry] = mentioningEntries;
  const term = findTagged(entry, 'account');
  const termIndex = entry.indexOf(term);
  const opensSentence =
    entry === entries[0] &&
    isBeforeAmount(entry, term) &&
    !entry.slice(0, termIndex).some(isContentTerm);
  const endsSentence =
    entry === entries.at(-1) &&
    (findPreposition(entry, termIndex) ||
      entry[termIndex - 1]?.key === ',' ||
      containsTag(entry, 'both'));
  const isSameType = classifyEntry(entry, context) === classifyEntry(entries[index], context);
  return isSameType && (opensSentence || endsSentence) ? term.tags.account : null;
}

/** Returns the currencies of the amount, or those of a phrase such as "in dollars". */
function findCurrencies(terms, amountTerm) {
  const term = terms.find(
    (candidate, index) =>
      hasTag(candidate, 'currencies') &&
      hasTag(terms[index - 1], 'preposition') &&
      !isContentTerm(terms[index + 1]),
  );
  return amountTerm?.tags.number.currencies ?? term?.tags.currencies;
}

function parseEntry(entries, index, context) {
  const terms = entries[index];
  const entryType = classifyEntry([...listSharedVerbs(entries, index), ...terms], context);
  const type = entryType === 'refund' ? 'expense' : entryType;
  const amountTerm = findAmountTerm(terms);
  const currencies = findCurrencies(terms, amountTerm);
  const { account, toAccount } =
    type === 'transfer'
      ? resolveTransferAccounts(terms, currencies, context)
      : {
          account: resolveEntryAccount(
            findEntryMention(entries, index, context),
            currencies,
            context,
          ),
        };
  const currency =
    currencies && !currencies.includes(account?.currency)
      ? currencies[0]
      : (account?.currency ?? context.accounts[0]?.currency ?? context.baseCurrency);
  const date = findEntryDate(entries, index);
  const isAmountKnown = amountTerm && !hasCompetingAmounts(terms);

  return buildTransactionDraft(
    {
      type,
      isRefund: entryType === 'refund',
      amountMinor: isAmountKnown
        ? readAmountMinor(terms, amountTerm, { ...context, currency })
        : null,
      currency,
      accountId: account?.id,
      toAccountId: toAccount?.id,
      date: date ? date.value : context.today,
      categoryId: context.categoryMatcher.findForEntry(terms, type),
      note: buildNote(terms, amountTerm, context),
    },
    context,
  );
}

/** Tells whether an entry only repeats the sum of the others: "tea 4 and cake 6, total 10". */
function isTotalEntry(terms, { payload }, drafts) {
  const parts = drafts.map((draft) => draft.payload).filter((part) => part !== payload);
  const isAddend = ({ type, isRefund, amountMinor }) =>
    amountMinor && type === payload.type && isRefund === payload.isRefund;
  return (
    payload.note === '' &&
    (containsTag(terms, 'total') || (parts.length > 1 && parts.every(({ note }) => note))) &&
    parts.every(isAddend) &&
    payload.amountMinor === sumAmounts(parts)
  );
}

/** Returns one transaction draft for each entry in `terms`, or none if they are not about money. */
export function parseEntries(terms, context) {
  const factualTerms = selectFactualTerms(applyCorrections(terms), context);
  if (!isAboutMoney(factualTerms)) return [];
  const entries = splitEntries(factualTerms);
  const drafts = entries.map((_, index) => parseEntry(entries, index, context));
  return drafts.filter((draft, index) => !isTotalEntry(entries[index], draft, drafts));
}
