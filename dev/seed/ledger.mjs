import { addDays, CATEGORY_COLORS, getMonth, listMonths } from '@kinpurse/domain';

import { ACCOUNTS, MONTHLY_ENTRIES, PURCHASE_PATTERNS } from './demoRecords.mjs';

function listPurchases(date, { household, random }) {
  const patterns = PURCHASE_PATTERNS.filter(([, , count]) => random.getInteger(1, 30) <= count);
  return patterns.map(([categoryId, accountId, , minMinor, maxMinor, notes]) => ({
    date,
    categoryId,
    accountId,
    amountMinor: random.getInteger(minMinor, maxMinor),
    note: random.pickItem(notes),
    tagIds: categoryId === 'entertainment' ? ['family'] : [],
    user: accountId === 'personal' ? household.users[1] : random.pickItem(household.users),
  }));
}

export async function seedLedger(context) {
  const { household, today, startMonth, random } = context;
  for (const { userIndex = 0, ...fields } of ACCOUNTS) {
    await household.addAccount({
      ...fields,
      user: household.users[userIndex],
      openingDate: `${startMonth}-01`,
    });
  }
  await household.setDocuments('tags', [
    { id: 'family', name: 'Family time', color: CATEGORY_COLORS[0] },
    { id: 'work', name: 'Work', color: CATEGORY_COLORS[2] },
  ]);
  await household.setDocuments(
    'exchangeRates',
    listMonths(startMonth, getMonth(today)).map((month) => ({
      id: `USD_EUR_${month}-01`,
      fromCurrency: 'USD',
      toCurrency: 'EUR',
      rate: `0.${random.getInteger(881, 929)}`,
      date: `${month}-01`,
      source: 'manual',
    })),
  );

  const inputs = [];
  for (let date = `${startMonth}-01`; date <= today; date = addDays(date, 1)) {
    for (const { day, userIndex, ...entry } of MONTHLY_ENTRIES) {
      if (day === Number(date.slice(8)))
        inputs.push({ ...entry, date, user: household.users[userIndex] });
    }
    inputs.push(...listPurchases(date, context));
  }
  await household.addTransactions(inputs);
}
