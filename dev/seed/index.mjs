import { getMonth, shiftMonth } from '@kinpurse/domain';

import { DEMO_USERS } from '../devSettings.mjs';
import { getAdminAuth, getToday } from './emulatorClient.mjs';
import { seedGoals } from './goals.mjs';
import { createHousehold } from './household.mjs';
import { seedLedger } from './ledger.mjs';
import { seedPlanning } from './planning.mjs';
import { createRandom } from './random.mjs';
import { seedShopping } from './shopping.mjs';

/** Creates the demo household with a year of records, unless its owner already exists. */
export async function seedDemoHousehold(members = DEMO_USERS) {
  const { users } = await getAdminAuth().getUsers([{ uid: members[0].userId }]);
  if (users.length > 0) return;

  const household = await createHousehold({ name: 'Maya & Theo', members });
  const today = getToday();
  const startMonth = shiftMonth(getMonth(today), -12);
  const context = { household, today, startMonth, random: createRandom(2027) };
  for (const seedArea of [seedLedger, seedPlanning, seedGoals, seedShopping])
    await seedArea(context);
}
