import { memoize } from 'es-toolkit';
import { countMatches } from '../../aggregates.js';
import { parseAmountText } from '../values/amountText.js';
import { createDirectionParser, isKeyword, parseDirectionText } from '../values/keywordText.js';
import { detectAmountColumns } from './detectAmountColumns.js';
import { findExactColumn, listColumnsByRole } from './profileColumns.js';
import { isFeeAdditional, isRunningBalance } from './runningBalance.js';

const MAX_NOTE_COLUMN_COUNT = 5;
const MAX_UNNAMED_NOTE_COLUMN_COUNT = 2;
const MAX_ACCOUNT_NAME_COUNT = 40;
/** An unsigned column may hold this share of negative amounts, as reversals. */
const MAX_REVERSAL_SHARE = 0.1;

const countDistinctValues = ({ values }) => new Set(values).size;
const holdsOneCode = ({ values }) => /^[A-Z]{3}$/.test([...new Set(values)].join());
const isUnnamed = ({ roles }) => Object.keys(roles).length === 0;

function listDateColumns(profiles) {
  const dateProfiles = profiles.filter(({ dateShare }) => dateShare >= 0.5);
  const rankedProfiles = new Set([
    ...listColumnsByRole(dateProfiles, 'date').filter(({ roles }) => !('valueDate' in roles)),
    ...listColumnsByRole(dateProfiles, 'valueDate'),
    ...dateProfiles.filter(
      ({ fillShare, roles }) => fillShare >= 0.5 && !('amount' in roles || 'description' in roles),
    ),
  ]);
  // Some banks repeat the statement's own date on every row.
  const hasVaryingDates = dateProfiles.some((profile) => countDistinctValues(profile) > 3);
  const isStatementDate = (profile) =>
    hasVaryingDates && countDistinctValues(profile) === 1 && !findExactColumn([profile], 'date');
  return [...rankedProfiles].filter((profile) => !isStatementDate(profile));
}

/** True if most debits are already negative and some signs disagree, as a refund's does. */
function contradictsSignedAmounts(directionProfile, amountProfile) {
  const signs = amountProfile.cells
    .map((cell, rowIndex) => ({
      direction: parseDirectionText(directionProfile.cells[rowIndex]),
      writtenSign: parseAmountText(cell)?.isNegative ? -1 : 1,
    }))
    .filter(({ direction }) => direction);
  const isConsistent = ({ direction, writtenSign }) => direction === writtenSign;
  const debitSigns = signs.filter(({ direction }) => direction < 0);
  return (
    countMatches(debitSigns, isConsistent) >= Math.max(debitSigns.length / 2, 1) &&
    !signs.every(isConsistent)
  );
}

function findDirectionColumn(profiles, amountProfile) {
  return [...listColumnsByRole(profiles, 'direction'), ...profiles].find((profile) => {
    const { roles, values, cells } = profile;
    const isNamed = 'direction' in roles;
    const hasOtherRole =
      'paymentMethod' in roles || (!isNamed && !amountProfile.isUnsigned && 'description' in roles);
    const parseDirection =
      isNamed && amountProfile.isUnsigned ? createDirectionParser(values) : parseDirectionText;
    if (hasOtherRole || contradictsSignedAmounts(profile, amountProfile)) return false;

    const directions = cells.filter(Boolean).map(parseDirection);
    const knownShare = directions.filter(Boolean).length / directions.length;
    const hasBothDirections = directions.includes(-1) && directions.includes(1);
    // Beside signed amounts, or under another header, a lone `C` may as well mean "cleared".
    if (amountProfile.negativeShare > MAX_REVERSAL_SHARE || !isNamed) {
      return hasBothDirections && knownShare === 1;
    }
    return knownShare >= 0.5;
  });
}

/** Of several currency columns, the account's is the one nearest to the amount. */
function findCurrencyColumn(profiles, amountIndex) {
  const getDistance = ({ index }) => Math.abs(index - amountIndex - 0.25);
  const describesForeignAmount = (profile) =>
    getDistance(profile) > 1.5 &&
    [profiles[profile.index - 1], profiles[profile.index + 1]].some(
      (neighbor) => neighbor && 'foreignAmount' in neighbor.roles && neighbor.fillShare > 0,
    );
  return profiles
    .filter(
      (profile) => 'currency' in profile.roles || (isUnnamed(profile) && holdsOneCode(profile)),
    )
    .filter(({ currencyShare, fillShare }) => currencyShare >= 0.5 && fillShare >= 0.9)
    .filter((profile) => !describesForeignAmount(profile))
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

function listNoteColumns(profiles) {
  const filledProfiles = profiles.filter(
    ({ values, roles }) => values.length > 0 && !('status' in roles),
  );
  const namedProfiles = new Set([
    ...filledProfiles.filter(
      ({ roles, amountShare }) => 'payee' in roles && !('account' in roles) && amountShare < 1,
    ),
    ...filledProfiles.filter(({ roles }) => 'description' in roles),
  ]);
  if (namedProfiles.size > 0) return [...namedProfiles].slice(0, MAX_NOTE_COLUMN_COUNT);

  const countDistinctLetters = ({ values }) =>
    [...new Set(values)].join('').replace(/\P{L}/gu, '').length;
  return filledProfiles
    .filter(
      (profile) =>
        profile.amountShare < 0.5 && profile.currencyShare < 1 && countDistinctLetters(profile) > 0,
    )
    .sort((first, second) => countDistinctLetters(second) - countDistinctLetters(first))
    .slice(0, MAX_UNNAMED_NOTE_COLUMN_COUNT);
}

/** Assigns column indexes to roles, from the headers and the values under them. */
export function detectColumns(profiles, rows) {
  const dateProfiles = listDateColumns(profiles);
  let freeProfiles = profiles.filter((profile) => !dateProfiles.includes(profile));
  const claimColumn = (profile) => {
    freeProfiles = freeProfiles.filter((freeProfile) => freeProfile !== profile);
    return profile?.index ?? null;
  };

  const { columns: amountColumns, ...uncertainties } = detectAmountColumns(freeProfiles, rows);
  const amount = claimColumn(profiles[amountColumns.amount]);
  const debit = claimColumn(profiles[amountColumns.debit]);
  const credit = claimColumn(profiles[amountColumns.credit]);
  const findNumericColumn = (role) =>
    listColumnsByRole(freeProfiles, role).find(({ amountShare }) => amountShare >= 0.5);
  const balance = claimColumn(findNumericColumn('balance'));
  const feeIndex = claimColumn(findNumericColumn('fee'));
  const balanceIndexes = { balanceIndex: balance, amountIndexes: [amount] };
  const hasAdditionalFee =
    ![amount, balance, feeIndex].includes(null) &&
    isFeeAdditional(rows, { ...balanceIndexes, feeIndex });
  const isNotCompleted = memoize((status) => isKeyword('notCompleted', status));
  const mayNameStatus = (profile) =>
    ('status' in profile.roles || (isUnnamed(profile) && countDistinctValues(profile) <= 2)) &&
    rows.some(({ cells }) => isNotCompleted(cells[profile.index] ?? ''));
  const mayNameAccounts = (profile) =>
    profile.fillShare >= 0.9 && countDistinctValues(profile) <= MAX_ACCOUNT_NAME_COUNT;

  const columns = {
    date: dateProfiles[0]?.index ?? null,
    fallbackDate: dateProfiles[1]?.index ?? null,
    amount,
    debit,
    credit,
    balance,
    fee: hasAdditionalFee ? feeIndex : null,
    direction:
      amount === null ? null : claimColumn(findDirectionColumn(freeProfiles, profiles[amount])),
    currency: claimColumn(findCurrencyColumn(profiles, amount ?? debit ?? credit)),
    status: claimColumn(freeProfiles.find(mayNameStatus)),
    account: claimColumn(findExactColumn(freeProfiles.filter(mayNameAccounts), 'account')),
    category: claimColumn(
      listColumnsByRole(freeProfiles, 'category').find(({ amountShare }) => amountShare < 1),
    ),
    tags: claimColumn(findExactColumn(freeProfiles, 'tags')),
    note: listNoteColumns(freeProfiles).map(({ index }) => index),
  };
  return { columns, hasRunningBalance: isRunningBalance(rows, balanceIndexes), ...uncertainties };
}
