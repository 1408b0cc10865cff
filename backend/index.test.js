import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as deployedFunctions from './index.js';
import { createTestBackend } from './testing/index.js';

const backend = createTestBackend();
after(backend.close);

test('the production entry exports every function', () => {
  assert.deepEqual(Object.keys(deployedFunctions), Object.keys(backend.functions).sort());
});

test('the first request fails with the name of a missing setting', async () => {
  Object.assign(process.env, {
    OPTIONAL_SECRETS: '{}',
    SMTP_URL: 'smtp://127.0.0.1',
    SIGN_IN_CODE_SECRET: 's'.repeat(32),
    MAIL_FROM: '',
  });
  await assert.rejects(deployedFunctions.api.run({ data: {} }), /MAIL_FROM is not set/);
});
