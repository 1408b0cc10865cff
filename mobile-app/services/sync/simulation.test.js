import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { createSyncProject } from '../testing/createSyncScenario';
import { createRandom } from '../testing/simulation/createRandom';
import { createWorld, SETTLE_TIMEOUT_MS } from '../testing/simulation/createWorld';
import {
  assertDeviceMatchesServer,
  assertEachTransactionIsStoredOnce,
  assertNoEntryIsLost,
  assertNoRowsOfAccounts,
  readServerState,
} from '../testing/simulation/invariants';
import { WEIGHTED_OPERATIONS } from '../testing/simulation/operations';
import { waitUntil } from '../testing/waitUntil';

// The seed fixes the operations. How they interleave with the network varies between runs.
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATION_COUNT ?? 400);
const CHECKPOINT_INTERVAL = 200;
const LISTENER_TIMEOUT_MS = 20_000;
const TIMEOUT_MS = 3 * SETTLE_TIMEOUT_MS + OPERATION_COUNT * 300;

const OPERATIONS = WEIGHTED_OPERATIONS.flatMap(([weight, run]) => Array(weight).fill(run));

let project;

beforeAll(async () => {
  project = await createSyncProject();
});

afterAll(() => project.close());

function reconnect({ network }) {
  network.setConnected(false);
  network.setConnected(true);
}

// The emulator can corrupt a gRPC stream whose listeners open during writes, which stalls them.
async function waitUntilConverged(device, server, world) {
  const assertMatch = () => assertDeviceMatchesServer(device, server, world);
  try {
    await waitUntil(assertMatch, { timeoutMs: LISTENER_TIMEOUT_MS });
  } catch {
    world.secondConnectionCount += 1;
    reconnect(device);
    await waitUntil(assertMatch, { timeoutMs: SETTLE_TIMEOUT_MS });
  }
}

/** Ends every fault, lets the devices converge, and asserts the invariants. */
async function runCheckpoint(world) {
  const { backend, devices, household } = world;
  for (const device of devices) {
    device.network.losesAcknowledgement = false;
    reconnect(device);
  }
  await world.waitForOnlineOutboxes();
  // In-process functions receive no Firestore events.
  for (const { id: accountId } of [world.privateAccount, ...world.toggledAccounts]) {
    const params = { workspaceId: household.workspaceId, accountId };
    await backend.functions.updateAccountSummaries.run({ params });
  }

  const server = await readServerState(world);
  assertEachTransactionIsStoredOnce(world, server);
  assertNoEntryIsLost(world, server);
  for (const device of devices) await waitUntilConverged(device, server, world);
  return server;
}

function describeProgress(
  { devices, acceptedEntries, visibilityChanges, secondConnectionCount },
  server,
  step,
) {
  const failedEntryCounts = {};
  for (const { failureReason } of devices.flatMap((device) => device.listEntries())) {
    failedEntryCounts[failureReason] = (failedEntryCounts[failureReason] ?? 0) + 1;
  }
  return JSON.stringify({
    step,
    entryCount: acceptedEntries.length,
    rowCount: server.rows.length,
    privateSaveCount: visibilityChanges.filter((value) => value === 'private_amounts').length,
    secondConnectionCount,
    failedEntryCounts,
  });
}

test(
  `${OPERATION_COUNT} operations under faults lose, duplicate and leak nothing (seed ${SEED})`,
  async () => {
    const world = await createWorld(project);
    const seeds = createRandom(SEED);
    for (let step = 1; step <= OPERATION_COUNT; step += 1) {
      const random = createRandom(seeds.drawInteger(0, 2 ** 30));
      const device = random.drawElement(world.devices);
      await random.drawElement(OPERATIONS)({ world, device, random, step });
      await waitForTimeout(random.drawInteger(0, 20));
      if (device.userId !== world.privateAccount.ownerUserId) {
        assertNoRowsOfAccounts(device, [world.privateAccount]);
      }
      if (step % CHECKPOINT_INTERVAL === 0 || step === OPERATION_COUNT) {
        const server = await runCheckpoint(world);
        process.stdout.write(`${describeProgress(world, server, step)}\n`);
      }
    }
  },
  TIMEOUT_MS,
);
