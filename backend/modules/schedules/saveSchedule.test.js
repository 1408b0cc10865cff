import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRejectsWithReason, createTestBackend } from '../../testing/index.js';
import { createScheduleFixture } from './testing/createScheduleFixture.js';

const backend = createTestBackend();
after(() => backend.close());

test('a transaction saved with a repeat option is occurrence 0', async () => {
  const fixture = await createScheduleFixture(backend, '2027-03-15');
  const reference = await fixture.saveSchedule({ postFirstOccurrence: true, autoPost: true });
  await fixture.owner.call('postDueSchedules');

  assert.deepEqual(await fixture.listPostedDates(), ['2027-03-15']);
  assert.equal((await fixture.getSchedule(reference)).nextDate, '2027-04-15');
});

test('an edited schedule resumes after its last posted month', async () => {
  const fixture = await createScheduleFixture(backend, '2027-03-20');
  const reference = await fixture.saveSchedule({ startDate: '2027-02-01', autoPost: true });
  await fixture.owner.call('postDueSchedules');
  await fixture.saveSchedule({ ...reference, startDate: '2027-02-15', autoPost: true });
  await fixture.owner.call('postDueSchedules');

  assert.deepEqual(await fixture.listPostedDates(), ['2027-02-01', '2027-03-01']);
  assert.equal((await fixture.getSchedule(reference)).nextDate, '2027-04-15');
});

test('only its owner edits, replaces or deletes a schedule, and its rows outlive it', async () => {
  const { owner, member, saveSchedule, ...fixture } = await createScheduleFixture(
    backend,
    '2027-03-15',
  );
  const reference = await saveSchedule({ postFirstOccurrence: true }, member);

  await assertRejectsWithReason(saveSchedule(reference, owner), 'schedules.notOwner');
  await assertRejectsWithReason(
    saveSchedule({ scheduleId: reference.scheduleId }, owner),
    'operation.alreadyApplied',
  );
  await assertRejectsWithReason(owner.call('deleteSchedule', reference), 'schedules.notOwner');

  await member.call('deleteSchedule', reference);
  await assertRejectsWithReason(saveSchedule(reference, member), 'schedules.notFound');
  assert.deepEqual(await fixture.listPostedDates(), ['2027-03-15']);
});

test('an invalid schedule is refused with its reason', async () => {
  const { member, privateAccount, saveSchedule } = await createScheduleFixture(
    backend,
    '2027-03-15',
  );
  const cases = [
    [{ interval: 0 }, 'schedules.intervalInvalid'],
    [{ endDate: '2027-03-14' }, 'schedules.endBeforeStart'],
    [{ startDate: '2030-01-01' }, 'validation.dateTooLate'],
    [{ template: { currency: 'USD' } }, 'validation.accountCurrencyMismatch'],
    [{ template: { accountId: privateAccount.id } }, 'validation.accountUnavailable'],
    [
      { template: { type: 'transfer', toAccountId: privateAccount.id } },
      'validation.accountUnavailable',
    ],
  ];
  for (const [fields, expectedReason] of cases) {
    await assertRejectsWithReason(saveSchedule(fields, member), expectedReason);
  }
});

test('a schedule edited to touch a private account moves there with its progress', async () => {
  const fixture = await createScheduleFixture(backend, '2027-03-15');
  const { privateAccount } = fixture;
  const reference = await fixture.saveSchedule({ postFirstOccurrence: true });
  await fixture.takeSummaryRequest();

  const template = { type: 'transfer', toAccountId: privateAccount.id, note: 'Ring' };
  const movedReference = await fixture.saveSchedule({ ...reference, template });

  assert.equal(movedReference.accountId, privateAccount.id);
  assert.equal((await fixture.getSchedule(movedReference)).nextDate, '2027-04-15');
  const tombstone = await fixture.getSchedule(reference);
  assert.deepEqual([tombstone.deleted, tombstone.template], [true, null]);
  assert.ok(await fixture.takeSummaryRequest());
});

test('a scheduled transfer moves to its destination when that account turns private', async () => {
  const fixture = await createScheduleFixture(backend, '2027-03-15');
  const savings = await fixture.addAccount(fixture.owner);
  await fixture.saveSchedule({ template: { type: 'transfer', toAccountId: savings.id } });

  await fixture.addAccount(fixture.owner, { accountId: savings.id, visibility: 'private_amounts' });

  assert.deepEqual(await fixture.listDocuments(`accounts/${fixture.account.id}/schedules`), []);
  assert.equal((await fixture.listDocuments(`accounts/${savings.id}/schedules`)).length, 1);
});

test('skipping and deleting a private schedule each request its forecast summary', async () => {
  const fixture = await createScheduleFixture(backend, '2027-03-15');
  const reference = await fixture.saveSchedule({
    template: { accountId: fixture.privateAccount.id },
  });
  await fixture.takeSummaryRequest();
  for (const operation of ['skipOccurrence', 'deleteSchedule']) {
    await fixture.owner.call(operation, { ...reference, occurrenceDate: '2027-03-15' });
    assert.ok(await fixture.takeSummaryRequest(), operation);
  }
});
