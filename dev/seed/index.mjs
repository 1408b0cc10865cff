import { getMonth, shiftMonth } from '@kinpurse/domain';

import { DEMO_USERS } from '../devSettings.mjs';
import { SetupError } from '../scripts/prerequisites.mjs';
import { getAdminAuth, getToday } from './emulatorClient.mjs';
import { seedGoals } from './goals.mjs';
import { createHousehold } from './household.mjs';
import { seedLedger } from './ledger.mjs';
import { seedPlanning } from './planning.mjs';
import { createRandom } from './random.mjs';
import { seedShopping } from './shopping.mjs';

/** Creates the demo household with a year of records, unless it already exists. */
export async function seedDemoHousehold() {
  const { users } = await getAdminAuth().getUsers([{ uid: DEMO_USERS[0].userId }]);
  if (users[0]?.customClaims?.isSeeded) return;
  if (users.length > 0)
    throw new SetupError('The demo seed was interrupted. Delete dev/.data and start again.');

  const household = await createHousehold({ name: 'Maya & Theo', members: DEMO_USERS });
  const today = getToday();
  const startMonth = shiftMonth(getMonth(today), -12);
  const context = { household, today, startMonth, random: createRandom(2027) };
  for (const seedArea of [seedLedger, seedPlanning, seedGoals, seedShopping])
    await seedArea(context);
  await getAdminAuth().setCustomUserClaims(household.owner.userId, { isSeeded: true });
}
