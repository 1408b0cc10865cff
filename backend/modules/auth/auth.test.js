import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, describe, test } from 'node:test';
import { SUPPORTED_LANGUAGES } from '@kinpurse/domain';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { assertRejectsWithReason, createTestBackend } from '../../testing/index.js';

const backend = createTestBackend();
const client = backend.createClient(null);
let email;

beforeEach(() => {
  email = `${randomUUID()}@example.test`;
  backend.advanceTime(millisecondsInDay);
});
after(backend.close);

async function requestCode(address = email, options = {}) {
  await client.call('requestSignInCode', { email: address }, options);
  return backend.sentMails.at(-1).text.match(/\b\d{8}\b/)[0];
}

async function verifyCode(code, options) {
  const { token } = await client.call('verifySignInCode', { email, code }, options);
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;
}

const getWrongCode = (code) => (code === '00000000' ? '11111111' : '00000000');
const countMails = () => backend.sentMails.filter(({ to }) => to === email).length;

describe('requestSignInCode', () => {
  test('stores neither the code nor the address', async () => {
    const code = await requestCode();
    for (const name of ['signInCodes', 'rateLimits']) {
      const { docs } = await backend.firestore.collection(name).get();
      const storedText = JSON.stringify(docs.map((snapshot) => [snapshot.id, snapshot.data()]));
      assert.ok(docs.length > 0);
      assert.ok(!storedText.includes(code) && !storedText.includes(email));
    }
  });

  test('replies the same for a known and an unknown address', async () => {
    const unknownReply = await client.request('requestSignInCode', { email });
    await backend.auth.createUser({ email });
    assert.deepEqual(await client.request('requestSignInCode', { email }), unknownReply);
  });

  test('writes the mail in each language, and in English otherwise', async () => {
    for (const locale of [...SUPPORTED_LANGUAGES, 'de-DE']) await requestCode(email, { locale });
    const subjects = backend.sentMails.slice(-5).map(({ subject }) => subject);
    assert.equal(new Set(subjects).size, 4);
    assert.equal(subjects[4], subjects[0]);
  });

  test('rejects malformed addresses and accepts an apostrophe', async () => {
    for (const address of ['', 'ana', 'ana@example', 'a@example.test,b@example.test', 7]) {
      await assertRejectsWithReason(requestCode(address), 'auth.invalidEmail');
    }
    assert.match(await requestCode("o'neil+home@example.test"), /^\d{8}$/);
  });

  test('sends one mail for a repeated request', async () => {
    await requestCode(email, { idempotencyKey: 'repeated' });
    await requestCode(email, { idempotencyKey: 'repeated' });
    assert.equal(countMails(), 1);
  });

  test('reports a mail failure, and sends on retry', async (context) => {
    context.mock.method(backend.services.mailer, 'sendMail', () => Promise.reject(new Error()), {
      times: 1,
    });
    await assertRejectsWithReason(
      requestCode(email, { idempotencyKey: 'repeated' }),
      'auth.mailFailed',
    );
    assert.ok(await verifyCode(await requestCode(email, { idempotencyKey: 'repeated' })));
  });

  test('limits an address across clients, until the window ends', async () => {
    for (let index = 0; index < 5; index += 1)
      await requestCode(email, { clientAddress: `192.0.2.${index}` });
    await assertRejectsWithReason(requestCode(), 'operation.rateLimited', {
      retryAfterMinutes: 15,
    });
    backend.advanceTime(15 * millisecondsInMinute);
    await requestCode();
    assert.equal(countMails(), 6);
  });

  test('limits a client across addresses, whatever it adds to X-Forwarded-For', async () => {
    for (let index = 0; index < 40; index += 1) await requestCode(`${index}.${email}`);
    const request = requestCode(email, { clientAddress: '192.0.2.1, 127.0.0.1' });
    await assertRejectsWithReason(request, 'operation.rateLimited');
  });
});

describe('verifySignInCode', () => {
  test('creates a verified user, and finds them again in any letter case', async () => {
    const userId = await verifyCode(await requestCode());
    assert.equal((await backend.auth.getUser(userId)).emailVerified, true);
    assert.equal(await verifyCode(await requestCode(` ${email.toUpperCase()} `)), userId);
  });

  for (const [emailVerified, expectedProviderIds] of [
    [true, ['google.com']],
    [false, []],
  ]) {
    test(`reaches a provider's user, and keeps the provider if emailVerified (${emailVerified})`, async () => {
      const uid = randomUUID();
      const providerData = [{ uid, providerId: 'google.com', email }];
      await backend.auth.importUsers([{ uid, email, emailVerified, providerData }]);
      assert.equal(await verifyCode(await requestCode()), uid);
      const user = await backend.auth.getUser(uid);
      assert.deepEqual(
        user.providerData.map(({ providerId }) => providerId),
        expectedProviderIds,
      );
    });
  }

  test('accepts a code for ten minutes', async () => {
    const validCode = await requestCode();
    backend.advanceTime(10 * millisecondsInMinute - 1);
    await verifyCode(validCode);
    const expiredCode = await requestCode();
    backend.advanceTime(10 * millisecondsInMinute);
    await assertRejectsWithReason(verifyCode(expiredCode), 'auth.codeExpired');
  });

  test('rejects a replaced code and the code of another address', async () => {
    const replacedCode = await requestCode();
    const otherCode = await requestCode(`other.${email}`);
    await requestCode();
    await assertRejectsWithReason(verifyCode(replacedCode), 'auth.wrongCode');
    await assertRejectsWithReason(verifyCode(otherCode), 'auth.wrongCode');
  });

  test('accepts a code once, even in parallel', async () => {
    const code = await requestCode();
    const outcomes = await Promise.allSettled([1, 2, 3].map(() => verifyCode(code)));
    assert.equal(outcomes.filter(({ status }) => status === 'fulfilled').length, 1);
    await assertRejectsWithReason(verifyCode(code), 'auth.codeExpired');
  });

  test('issues no second token for a replay of the redeeming request', async () => {
    const code = await requestCode();
    const options = { idempotencyKey: 'repeated' };
    await verifyCode(code, options);
    await assertRejectsWithReason(verifyCode(code, options), 'auth.codeExpired');
  });

  test('accepts the right code as the fifth attempt', async () => {
    const code = await requestCode();
    for (let index = 0; index < 4; index += 1) {
      await assertRejectsWithReason(verifyCode(getWrongCode(code)), 'auth.wrongCode');
    }
    assert.ok(await verifyCode(code));
  });

  test('evaluates five of twelve parallel attempts, then rejects the right code', async () => {
    const code = await requestCode();
    const outcomes = await Promise.allSettled(
      Array.from({ length: 12 }, () => verifyCode(getWrongCode(code))),
    );
    const reasons = outcomes.map(({ reason }) => reason.details?.reason);
    assert.equal(reasons.filter((reason) => reason === 'auth.wrongCode').length, 4);
    await assertRejectsWithReason(verifyCode(code), 'auth.tooManyAttempts');
  });
});
