import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { computeForecast, getTransactionPath, getWorkspaceDocumentPath } from '@kinpurse/domain';
import { createTestBackend } from '../../testing/index.js';
import { createScheduleFixture } from './testing/createScheduleFixture.js';

const backend = createTestBackend();
after(() => backend.close());

test('five parallel calls from a device ahead of UTC post each occurrence once', async () => {
  const fixture = await createScheduleFixture(backend, '2027-03-05');
  const reference = await fixture.saveSchedule({
    frequency: 'weekly',
    interval: 2,
    autoPost: true,
  });
  backend.setTime('2027-04-03T00:30:00+03:00');

  const { owner, member } = fixture;
  const results = await Promise.all(
    [owner, member, owner, member, owner].map((client) =>
      client.call('postDueSchedules', {}, { today: '2027-04-03' }),
    ),
  );

  assert.deepEqual(results.map((result) => result.postedCount).sort(), [0, 0, 0, 0, 3]);
  assert.deepEqual(await fixture.listPostedDates(), ['2027-03-05', '2027-03-19', '2027-04-02']);
  assert.equal((await fixture.getSchedule(reference)).nextDate, '2027-04-16');
});

test('a call and its retry post the 12 oldest occurrences, and the rest stay due', async () => {
  const fixture = await createScheduleFixture(backend, '2027-03-15');
  const reference = await fixture.saveSchedule({ startDate: '2026-01-10', autoPost: true });

  await fixture.member.call('postDueSchedules', {}, { idempotencyKey: 'open' });
  await fixture.member.call('postDueSchedules', {}, { idempotencyKey: 'open' });

  const rows = await fixture.listPostedRows();
  assert.equal(rows.length, 12);
  assert.ok(rows.every((row) => row.ownerUserId === fixture.owner.userId));
  assert.equal((await fixture.getSchedule(reference)).nextDate, '2027-01-10');
});

test('a schedule without autoPost stays due', async () => {
  const fixture = await createScheduleFixture(backend, '2027-03-15');
  await fixture.saveSchedule();
  assert.deepEqual(await fixture.owner.call('postDueSchedules'), { postedCount: 0 });
  assert.deepEqual(await fixture.listPostedDates(), []);
});

test('rent posted early is neither posted again nor in the forecast of its month', async () => {
  const fixture = await createScheduleFixture(backend, '2027-04-27');
  const reference = await fixture.saveSchedule({ startDate: '2027-05-01', autoPost: true });
  const { template } = await fixture.getSchedule(reference);
  await fixture.owner.call('postOccurrence', {
    ...reference,
    occurrenceDate: '2027-05-01',
    transaction: { ...template, date: '2027-04-27' },
  });

  fixture.setToday('2027-05-02');
  await fixture.owner.call('postDueSchedules');

  const schedule = await fixture.getSchedule(reference);
  assert.deepEqual(await fixture.listPostedDates(), ['2027-04-27']);
  assert.equal(schedule.nextDate, '2027-06-01');
  const forecast = computeForecast({
    today: '2027-05-02',
    transactions: await fixture.listPostedRows(),
    schedules: [schedule],
    baseCurrency: 'EUR',
  });
  assert.equal(forecast.forecastMinor, 0);
});

test('a deleted occurrence is not posted again', async () => {
  const fixture = await createScheduleFixture(backend, '2027-03-08');
  const reference = await fixture.saveSchedule({ startDate: '2027-01-08', autoPost: true });
  await fixture.owner.call('postDueSchedules');
  const { accountId, scheduleId } = reference;
  const path = getTransactionPath(fixture.workspaceId, accountId, `${scheduleId}_2027-02-08`);
  await backend.updateDocument(path, { deleted: true });

  fixture.setToday('2027-03-20');
  await fixture.owner.call('postDueSchedules');

  assert.deepEqual(await fixture.listPostedDates(), ['2027-01-08', '2027-03-08']);
  assert.equal((await fixture.getSchedule(reference)).nextDate, '2027-04-08');
});

test("another member's call posts a private schedule and learns nothing about it", async () => {
  const fixture = await createScheduleFixture(backend, '2027-03-15');
  const { privateAccount } = fixture;
  await fixture.saveSchedule({ template: { accountId: privateAccount.id }, autoPost: true });
  await fixture.takeSummaryRequest();

  const reply = await fixture.member.request('postDueSchedules');

  assert.deepEqual(reply, { result: { postedCount: 0 }, documents: [] });
  assert.equal((await fixture.listPostedRows(privateAccount)).length, 1);
  assert.deepEqual((await fixture.takeSummaryRequest()).months, ['2027-03']);
});

test('the reply to a transfer into a private account holds only the household row', async () => {
  const fixture = await createScheduleFixture(backend, '2027-03-15');
  const { account, privateAccount } = fixture;
  const template = { type: 'transfer', toAccountId: privateAccount.id, note: 'Ring' };
  await fixture.saveSchedule({ template, autoPost: true });

  const { documents } = await fixture.member.request('postDueSchedules');

  assert.deepEqual(
    documents.map(({ data }) => [data.accountId, data.note]),
    [[account.id, '']],
  );
  assert.equal((await fixture.listPostedRows(privateAccount))[0].note, 'Ring');
});

for (const field of ['archived', 'deleted']) {
  test(`a schedule posts nothing while its source or destination is ${field}`, async () => {
    const fixture = await createScheduleFixture(backend, '2027-03-15');
    const savings = await fixture.addAccount(fixture.owner);
    await fixture.saveSchedule({ template: { accountId: savings.id }, autoPost: true });
    await fixture.saveSchedule({
      template: { type: 'transfer', toAccountId: savings.id },
      autoPost: true,
    });
    await fixture.saveSchedule({ autoPost: true });
    await fixture.updateAccount(savings, { [field]: true });

    assert.deepEqual(await fixture.owner.call('postDueSchedules'), { postedCount: 1 });
    assert.deepEqual(await fixture.listPostedRows(savings), []);
  });
}

test('a forecast summary is requested only when its asOfDate has passed', async () => {
  const fixture = await createScheduleFixture(backend, '2027-03-15');
  const summaryId = `${fixture.privateAccount.id}_forecast`;
  const path = getWorkspaceDocumentPath(fixture.workspaceId, 'accountSummaries', summaryId);
  await backend.setDocument(path, { kind: 'forecast', asOfDate: '2027-03-15' });
  await fixture.takeSummaryRequest();

  await fixture.member.call('postDueSchedules');
  assert.equal(await fixture.takeSummaryRequest(), undefined);

  fixture.setToday('2027-03-16');
  await fixture.member.call('postDueSchedules');
  assert.equal((await fixture.takeSummaryRequest()).today, '2027-03-16');
});
