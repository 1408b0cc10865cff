import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { getEffectivePlan, getWorkspacePath } from '@kinpurse/domain';
import { Webhook } from 'standardwebhooks';
import { createBilling } from '../../services/billing.js';
import {
  assertRejectsWithReason,
  createTestBackend,
  createTestHousehold,
} from '../../testing/index.js';
import { receiveBillingEvent } from './billingWebhook.js';

const WEEK_MS = 7 * 86_400_000;
const CHECKOUT_INPUT = { plan: 'annual', returnUrl: 'kinpurse://premium' };
const SETTINGS = {
  checkoutUrl: 'https://billing.example.test/checkout?shop=kinpurse',
  portalUrl: 'https://billing.example.test/portal',
  webhookSecret: `whsec_${btoa('test-secret')}`,
  offersJson: '[{"plan":"annual","priceMinor":3999,"currency":"EUR","trialDayCount":7}]',
};

const backend = createTestBackend({ billing: createBilling(SETTINGS) });
const { getCurrentTime } = backend.services;
after(backend.close);

function signRequest(event, { secret = SETTINGS.webhookSecret, sentAt = new Date() } = {}) {
  const body = JSON.stringify(event);
  const headers = {
    'webhook-id': 'event',
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign('event', sentAt, body),
  };
  return { method: 'POST', headers, rawBody: Buffer.from(body) };
}

const deliverEvent = (event) => receiveBillingEvent(backend, signRequest(event));

async function startCheckout() {
  const household = await createTestHousehold(backend);
  const createUrl = async () =>
    new URL((await household.owner.call('createBillingUrl', CHECKOUT_INPUT)).url);
  const reference = (await createUrl()).searchParams.get('reference');
  const startTime = getCurrentTime();
  return {
    ...household,
    createUrl,
    reference,
    buildEvent: (offsetMs, fields) => ({
      type: 'subscription.updated',
      timestamp: new Date(startTime + offsetMs),
      data: {
        reference,
        providerId: 'first',
        plan: 'annual',
        status: 'active',
        periodEnd: new Date(startTime + WEEK_MS),
        ...fields,
      },
    }),
    getPlan: async () =>
      getEffectivePlan(
        await backend.getDocument(getWorkspacePath(household.workspaceId)),
        getCurrentTime(),
      ),
  };
}

describe('the billing address', () => {
  test('is the checkout with the plan and the trial, and grants nothing itself', async () => {
    const { createUrl, getPlan, reference } = await startCheckout();
    assert.deepEqual(Object.fromEntries((await createUrl()).searchParams), {
      shop: 'kinpurse',
      reference,
      locale: 'en',
      return_url: 'kinpurse://premium',
      plan: 'annual',
      trial_days: '7',
    });
    assert.equal(await getPlan(), 'free');
  });

  test('is the portal during a subscription, and a checkout with no trial after it', async () => {
    const { buildEvent, createUrl, member } = await startCheckout();
    await deliverEvent(buildEvent(0));
    assert.equal((await createUrl()).pathname, '/portal');
    await deliverEvent(buildEvent(1, { status: 'expired' }));
    assert.equal((await createUrl()).searchParams.get('trial_days'), '0');
    assert.equal((await member.call('listBillingOffers'))[0].trialDayCount, 0);
  });

  test('is refused for a plan that is not offered', async () => {
    const { owner } = await startCheckout();
    const request = owner.call('createBillingUrl', { ...CHECKOUT_INPUT, plan: 'weekly' });
    await assertRejectsWithReason(request, 'premium.unavailable');
  });
});

describe('an event', () => {
  test('with a valid signature sets the subscription and the plan', async () => {
    const { buildEvent, getPlan, owner } = await startCheckout();
    assert.equal(await owner.call('restoreSubscription'), null);
    assert.equal(await deliverEvent(buildEvent(0, { status: 'trialing' })), 204);
    assert.equal(await getPlan(), 'premium');
    assert.deepEqual(await owner.call('restoreSubscription'), {
      providerId: 'first',
      plan: 'annual',
      status: 'trialing',
      periodEnd: getCurrentTime() + WEEK_MS,
      eventAt: getCurrentTime(),
    });
  });

  test('that is forged, malformed or misaddressed changes nothing', async () => {
    const { buildEvent, getPlan, listDocuments, workspaceId } = await startCheckout();
    const event = buildEvent(0);
    for (const [name, request, expectedStatus] of [
      ['no signature', { ...signRequest(event), headers: {} }, 401],
      ['no body', { ...signRequest(event), rawBody: undefined }, 401],
      ['another secret', signRequest(event, { secret: btoa('guess') }), 401],
      [
        'an altered body',
        { ...signRequest(buildEvent(1)), rawBody: signRequest(event).rawBody },
        401,
      ],
      ['a stale signature', signRequest(event, { sentAt: new Date(Date.now() - WEEK_MS) }), 401],
      ['a GET request', { ...signRequest(event), method: 'GET' }, 405],
      ['an unknown status', signRequest(buildEvent(0, { status: 'gifted' })), 400],
      ['a numeric periodEnd', signRequest(buildEvent(0, { periodEnd: 1 })), 400],
      ['another event type', signRequest({ ...event, type: 'invoice.paid' }), 204],
      [
        'a guessed reference',
        signRequest(buildEvent(0, { reference: `${workspaceId}.guess` })),
        204,
      ],
    ]) {
      assert.equal(await receiveBillingEvent(backend, request), expectedStatus, name);
    }
    assert.equal(await getPlan(), 'free');
    assert.deepEqual(await listDocuments('subscriptions'), []);
  });

  test('that is repeated or out of order changes nothing', async () => {
    const { buildEvent, getPlan, listDocuments } = await startCheckout();
    const expiry = buildEvent(1000, { status: 'expired' });
    await deliverEvent(expiry);
    const expectedSubscriptions = await listDocuments('subscriptions');
    assert.deepEqual([await deliverEvent(expiry), await deliverEvent(buildEvent(0))], [204, 204]);
    assert.deepEqual(await listDocuments('subscriptions'), expectedSubscriptions);
    assert.equal(await getPlan(), 'free');
  });

  test('for a deleted workspace does not create it again', async () => {
    const { buildEvent, owner, workspaceId } = await startCheckout();
    await owner.call('deleteWorkspace', { workspaceId });
    assert.equal(await deliverEvent(buildEvent(0)), 204);
    assert.deepEqual(
      await backend.firestore.doc(getWorkspacePath(workspaceId)).listCollections(),
      [],
    );
  });
});

test('a cancelled plan lasts until periodEnd, and ends then with no event', async () => {
  const { buildEvent, owner } = await startCheckout();
  await deliverEvent(buildEvent(0, { status: 'canceled' }));
  backend.advanceTime(WEEK_MS - 1);
  await owner.call('revokeInvite', await owner.call('createInvite'));
  backend.advanceTime(1);
  await assertRejectsWithReason(owner.call('createInvite'), 'members.upgradeRequired');
});

test('without billing settings, nothing is offered, sold or accepted', async (context) => {
  const unconfiguredBackend = createTestBackend({ billing: createBilling({ checkoutUrl: '' }) });
  context.after(unconfiguredBackend.close);
  const { owner } = await createTestHousehold(unconfiguredBackend);
  assert.deepEqual(await owner.call('listBillingOffers'), []);
  await assertRejectsWithReason(
    owner.call('createBillingUrl', CHECKOUT_INPUT),
    'premium.unavailable',
  );
  assert.equal(await receiveBillingEvent(unconfiguredBackend, signRequest({})), 503);
});

test('incomplete billing settings are an error', () => {
  assert.throws(() => createBilling({ ...SETTINGS, webhookSecret: '' }), /webhookSecret/);
  assert.throws(() => createBilling({ ...SETTINGS, offersJson: '[{"plan":"daily"}]' }), /daily/);
});
