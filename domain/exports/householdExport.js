/** Increases only when a reader of the previous version would misread the file. */
const HOUSEHOLD_EXPORT_VERSION = 1;

/** Invites are left out, because a code in a shared file would admit a stranger. */
export const EXPORTED_COLLECTION_NAMES = [
  'memberships',
  'accounts',
  'categories',
  'tags',
  'schedules',
  'budgets',
  'exchangeRates',
  'accountSummaries',
  'goals',
  'goalContributions',
  'shoppingLists',
  'shoppingItems',
  'subscriptions',
  'aiDrafts',
  'aiInsights',
  'importJobs',
];

const omitSyncFields = ({ syncedAt, deleted, isPending, ...fields }) => fields;

function serializeHousehold({ workspace, collections }) {
  const entries = Object.entries(collections).map(([name, documents]) => [
    name,
    documents.map(omitSyncFields),
  ]);
  return { ...omitSyncFields(workspace), ...Object.fromEntries(entries) };
}

/**
 * Builds the JSON export. `household` is `{ workspace, collections }`, or null for a user without
 * one. `formerHouseholds` have the same shape, with only the user's private accounts.
 */
export function buildHouseholdExport({ user, household, formerHouseholds, unsentEntries, now }) {
  return {
    format: 'kinpurse',
    version: HOUSEHOLD_EXPORT_VERSION,
    exportedAt: new Date(now).toISOString(),
    user: user && omitSyncFields(user),
    household: household && serializeHousehold(household),
    formerHouseholds: formerHouseholds.map(serializeHousehold),
    unsentEntries,
  };
}
