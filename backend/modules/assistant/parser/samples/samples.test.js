import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scoreSamples } from './scoreSamples.js';

test('at least 98% of amounts and 90% of whole drafts in the model-labelled set are right', async (context) => {
  const { mismatches, ...score } = await scoreSamples();
  context.diagnostic(JSON.stringify(score));

  const details = JSON.stringify(mismatches, null, 2);
  assert.ok(score.sampleCount >= 300);
  assert.ok(score.correctAmountCount >= 0.98 * score.sampleCount, details);
  assert.ok(score.correctDraftCount >= 0.9 * score.sampleCount, details);
});
