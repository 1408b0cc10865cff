import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRejectsWithReason, createTestBackend } from '../../testing/index.js';
import { createScheduleFixture } from './testing/createScheduleFixture.js';

const backend = createTestBackend();
after(() => backend.close());

async function createDueOccurrence(getTemplate = () => ({})) {
  const fixture = await createScheduleFixture(backend, '2027-03-15');
  const reference = await fixture.saveSchedule({ template: getTemplate(fixture) });
  const { template } = await fixture.getSchedule(reference);
  return { ...fixture, template, occurrence: { ...reference, occurrenceDate: '2027-03-15' } };
}

test('a monthly schedule from the 31st posts on each month end', async () => {
  const fixture = await createScheduleFixture(backend, '2027-01-31');
  const reference = await fixture.saveSchedule();
  for (let index = 0; index < 4; index += 1) {
    const { nextDate } = await fixture.getSchedule(reference);
    await fixture.owner.call('postOccurrence', { ...reference, occurrenceDate: nextDate });
  }
  const expectedDates = ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30'];
  assert.deepEqual(await fixture.listPostedDates(), expectedDates);
  assert.equal((await fixture.getSchedule(reference)).nextDate, '2027-05-31');
});

test('a double tap posts once, and a second member is told that it is resolved', async () => {
  const { owner, member, occurrence, listPostedDates, getSchedule } = await createDueOccurrence();
  const postOccurrence = () => owner.call('postOccurrence', occurrence, { idempotencyKey: 'tap' });
  await Promise.all([postOccurrence(), postOccurrence()]);

  for (const operation of ['postOccurrence', 'skipOccurrence']) {
    await assertRejectsWithReason(
      member.call(operation, occurrence),
      'schedules.occurrenceResolved',
    );
  }
  assert.deepEqual(await listPostedDates(), ['2027-03-15']);
  assert.equal((await getSchedule(occurrence)).nextDate, '2027-04-15');
});

test("an edited occurrence belongs to the schedule's owner and leaves the template", async () => {
  const { owner, member, occurrence, template, ...fixture } = await createDueOccurrence();
  const transaction = { ...template, amountMinor: 5230, date: '2027-03-14' };
  await member.call('postOccurrence', { ...occurrence, transaction });

  const [row] = await fixture.listPostedRows();
  assert.deepEqual(
    [row.id, row.amountMinor, row.date, row.source, row.ownerUserId],
    [`${occurrence.scheduleId}_2027-03-15`, 5230, '2027-03-14', 'schedule', owner.userId],
  );
  assert.deepEqual((await fixture.getSchedule(occurrence)).template, template);
});

test('a later occurrence can be skipped while an earlier one is due', async () => {
  const { member, occurrence, getSchedule, listPostedDates } = await createDueOccurrence();
  await member.call('skipOccurrence', { ...occurrence, occurrenceDate: '2027-04-15' });
  assert.equal((await getSchedule(occurrence)).nextDate, '2027-03-15');

  await member.call('postOccurrence', occurrence);
  assert.equal((await getSchedule(occurrence)).nextDate, '2027-05-15');
  assert.deepEqual(await listPostedDates(), ['2027-03-15']);
});

test('a date that is not an occurrence is refused', async () => {
  const { owner, occurrence } = await createDueOccurrence();
  const request = owner.call('postOccurrence', { ...occurrence, occurrenceDate: '2027-03-16' });
  await assertRejectsWithReason(request, 'schedules.occurrenceResolved');
});

test("a member cannot post or skip another member's private schedule", async () => {
  const { member, occurrence } = await createDueOccurrence(({ privateAccount }) => ({
    accountId: privateAccount.id,
  }));
  for (const operation of ['postOccurrence', 'skipOccurrence']) {
    await assertRejectsWithReason(member.call(operation, occurrence), 'operation.privateAccount');
  }
});

test('an occurrence cannot move to an account that its caller or its owner cannot read', async () => {
  const { member, occurrence, template, privateAccount, addAccount } = await createDueOccurrence();
  const memberAccount = await addAccount(member, { visibility: 'private_amounts' });
  for (const { id: accountId } of [privateAccount, memberAccount]) {
    const transaction = { ...template, accountId, date: '2027-03-15' };
    const request = member.call('postOccurrence', { ...occurrence, transaction });
    await assertRejectsWithReason(request, 'validation.accountUnavailable');
  }
});

test('an occurrence of an archived account cannot be posted', async () => {
  const { owner, account, occurrence, updateAccount } = await createDueOccurrence();
  await updateAccount(account, { archived: true });
  await assertRejectsWithReason(owner.call('postOccurrence', occurrence), 'schedules.paused');
});

test("an edited occurrence names the member who posted it, and keeps the schedule's owner", async () => {
  const { owner, member, account, saveSchedule, listPostedRows } = await createScheduleFixture(
    backend,
    '2027-03-15',
  );
  const transaction = {
    type: 'expense',
    accountId: account.id,
    amountMinor: 5000,
    currency: 'EUR',
    date: '2027-03-15',
  };
  await member.call('postOccurrence', {
    ...(await saveSchedule()),
    occurrenceDate: '2027-03-15',
    transaction,
  });
  const [{ createdBy, ownerUserId }] = await listPostedRows();
  assert.deepEqual([createdBy, ownerUserId], [member.userId, owner.userId]);
});
