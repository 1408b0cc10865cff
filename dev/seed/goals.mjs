import { addMonths, getMonth, listMonths, shiftMonth } from '@kinpurse/domain';

/** Rows of [id, name, icon, target, monthly contribution, age in months, months to the deadline]. */
const GOALS = [
  ['holiday', 'Summer in Portugal', 'plane', 280_000, 24_000, 6, 6],
  ['emergency', 'Emergency fund', 'shield', 900_000, 38_000, 12, null],
  ['sofa', 'New sofa', 'house', 120_000, 9_000, 4, 7],
];

export async function seedGoals({ household, today, random }) {
  for (const [id, name, icon, targetAmountMinor, monthlyMinor, ageMonths, leftMonths] of GOALS) {
    const startDate = addMonths(today, -ageMonths);
    const deadline = leftMonths && addMonths(today, leftMonths);
    const goal = { id, name, icon, targetAmountMinor, currency: 'EUR', startDate, deadline };
    await household.setDocuments('goals', [{ ...goal, archived: false, createdAt: Date.now() }]);

    const months = listMonths(getMonth(startDate), shiftMonth(getMonth(today), -1));
    const contributions = months.map((month) => {
      const { userId } = random.pickItem(household.users);
      return {
        id: `${id}_${month}`,
        goalId: id,
        amountMinor: monthlyMinor + 1_000 * random.getInteger(-3, 3),
        date: `${month}-03`,
        ownerUserId: userId,
        createdBy: userId,
        createdAt: Date.now(),
        updatedAt: Date.now(),
      };
    });
    await household.setDocuments('goalContributions', contributions);
  }
}
