import assert from 'node:assert/strict';

/** Asserts that `promise` rejects with an operation error, and optionally checks its params. */
export function assertRejectsWithReason(promise, expectedReason, expectedParams) {
  return assert.rejects(promise, (error) => {
    if (!error.details?.reason) throw error;
    assert.equal(error.details.reason, expectedReason);
    if (expectedParams) assert.deepEqual(error.details.params, expectedParams);
    return true;
  });
}
