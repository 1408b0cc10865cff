import { addDays, addMonths, CATEGORY_COLORS, getMonth } from '@kinpurse/domain';

import { getToday } from '../../dev/seed/emulatorClient.mjs';
import { createHousehold } from '../../dev/seed/household.mjs';
import { addShoppingList } from '../../dev/seed/shopping.mjs';

const NAME_LENGTH = 60;
const AMOUNT_MINOR = 987_654_321;

const padName = (prefix) => `${prefix} `.padEnd(NAME_LENGTH, 'Παπακωνσταντινοπούλου');

async function seedLedger(household, today) {
  const [, partner] = household.users;
  const [category] = await household.listDocuments('categories');
  await Promise.all([
    household.addAccount({
      id: 'bank',
      name: padName('Τράπεζα'),
      openingBalanceMinor: AMOUNT_MINOR,
    }),
    household.addAccount({ id: 'card', name: padName('Κάρτα'), type: 'card', currency: 'USD' }),
    household.addAccount({
      id: 'private',
      name: padName('Προσωπικός'),
      user: partner,
      visibility: 'private_amounts',
    }),
    household.setDocuments('categories', [
      { ...category, id: 'long', kind: 'expense', defaultKey: null, name: padName('Κατηγορία') },
    ]),
    household.setDocuments('tags', [
      { id: 'long', name: 'Παπακωνσταντινοπούλου', color: CATEGORY_COLORS[0] },
    ]),
    household.setDocuments('exchangeRates', [
      {
        id: `USD_EUR_${today}`,
        fromCurrency: 'USD',
        toCurrency: 'EUR',
        rate: '0.912345',
        date: today,
        source: 'manual',
      },
    ]),
  ]);
  const expense = {
    accountId: 'bank',
    categoryId: 'long',
    tagIds: ['long'],
    note: padName('Σημείωση'),
    amountMinor: AMOUNT_MINOR,
  };
  await household.addTransactions([
    { ...expense, id: 'own' },
    { ...expense, id: 'read-only', user: partner, accountId: 'card' },
    { ...expense, accountId: 'private' },
    { ...expense, type: 'income', categoryId: 'salary' },
    { ...expense, date: addMonths(today, -1) },
  ]);
  return expense;
}

/** Creates a household in which every name has 60 characters and every amount nine digits. */
export async function createExtremeHousehold() {
  const today = getToday();
  const household = await createHousehold({
    name: padName('Νοικοκυριό'),
    members: [{ displayName: padName('Αλεξάνδρα') }, { displayName: padName('Κωνσταντίνος') }],
  });
  const { owner } = household;
  const expense = await seedLedger(household, today);
  const authorship = {
    ownerUserId: owner.userId,
    createdBy: owner.userId,
    createdAt: Date.now(),
    updatedAt: Date.now(),
  };
  await Promise.all([
    household.call(owner, 'saveSchedule', {
      scheduleId: 'bill',
      template: { ...expense, type: 'expense', currency: 'EUR' },
      frequency: 'monthly',
      startDate: today,
    }),
    household.call(owner, 'saveBudgets', {
      budgets: [
        {
          categoryId: 'long',
          fromMonth: getMonth(today),
          limitMinor: AMOUNT_MINOR,
          currency: 'EUR',
          rollover: true,
        },
      ],
    }),
    household.setDocuments('goals', [
      {
        id: 'goal',
        name: padName('Στόχος'),
        icon: 'plane',
        targetAmountMinor: AMOUNT_MINOR,
        currency: 'EUR',
        startDate: addDays(today, -30),
        deadline: addMonths(today, 2),
        archived: false,
        createdAt: Date.now(),
      },
    ]),
    household.setDocuments('goalContributions', [
      { id: 'contribution', goalId: 'goal', amountMinor: 123_456_789, date: today, ...authorship },
    ]),
    addShoppingList(household, {
      listId: 'list',
      name: padName('Λίστα'),
      itemRows: [
        [padName('Γάλα'), 1, AMOUNT_MINOR],
        [padName('Ψωμί'), 1, AMOUNT_MINOR, true],
      ],
    }),
  ]);
  return household;
}
