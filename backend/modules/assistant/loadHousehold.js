import { canRecordInAccount, selectActiveMemberships } from '@kinpurse/domain';
import { listWorkspaceDocuments } from '../../shared/index.js';

const compareCreationTimes = (left, right) => left.createdAt - right.createdAt;

/** Lists the shopping lists, the oldest first. */
export async function listShoppingLists(context) {
  return (await listWorkspaceDocuments(context, 'shoppingLists')).sort(compareCreationTimes);
}

/** Loads everything that a request can name. `usableAccounts` are those the caller can post to. */
export async function loadHousehold(context) {
  const [shoppingLists, accounts, categories, memberships, goals] = await Promise.all([
    listShoppingLists(context),
    ...['accounts', 'categories', 'memberships', 'goals'].map((name) =>
      listWorkspaceDocuments(context, name),
    ),
  ]);
  return {
    today: context.today,
    baseCurrency: context.workspace.baseCurrency,
    accounts,
    usableAccounts: accounts
      .filter((account) => canRecordInAccount(account, context.userId))
      .sort(compareCreationTimes),
    categories,
    members: selectActiveMemberships(memberships).map(({ userId, displayName }) => ({
      id: userId,
      name: displayName,
    })),
    goals: goals.filter((goal) => !goal.archived),
    shoppingLists,
  };
}
