import { getTransactionsPath } from '@kinpurse/domain';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import {
  commitWrites,
  queryTransactions,
  useAccountBalances,
  useMonthlyTotals,
  useOperation,
  useTransactions,
} from '.';
import { getQuery } from './queries/queryCache';
import { replicaStore, runtimeStore } from './session/stores';
import { createLocalHousehold } from './testing/createLocalHousehold';

const mockCallFunction = jest.fn();

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('./session/sessionLifecycle', () => ({
  loadFirebaseClient: async () => ({ callFunction: mockCallFunction }),
}));

const waitForResult = (assertResult) => waitFor(assertResult, { timeout: 20_000 });

let household;

beforeEach(async () => {
  household = await createLocalHousehold(replicaStore);
  runtimeStore.setState({ replica: household.replica });
  await household.putTransactions(['a', 'b', 'c'].map((id) => ({ id })));
});

test('a list keeps its rows while it loads more, and keeps the identity of unchanged rows', async () => {
  const { result } = renderHook(() => useTransactions({}, { limit: 2 }));
  await waitForResult(() => expect(result.current.hasMore).toBe(true));
  const [firstRow, secondRow] = result.current.data;

  act(() => result.current.loadMore());
  expect(result.current.data).toHaveLength(2);
  await waitForResult(() =>
    expect(result.current).toMatchObject({
      hasMore: false,
      data: [{ id: 'c' }, { id: 'b' }, { id: 'a' }],
    }),
  );

  await act(() =>
    commitWrites([
      { collectionName: 'transactions', id: secondRow.id, data: { ...secondRow, note: 'edited' } },
    ]),
  );
  await waitForResult(() =>
    expect(result.current.data[1]).toMatchObject({ note: 'edited', isPending: true }),
  );
  expect(result.current.data[0]).toBe(firstRow);
});

test('a row that arrives while a list loads more neither repeats nor hides a row', async () => {
  const listedIds = new Set();
  const { result } = renderHook(() => {
    const list = useTransactions({ types: ['expense'] }, { limit: 2 });
    if (list.data) listedIds.add(list.data.map(({ id }) => id).join());
    return list;
  });
  await waitForResult(() => expect(result.current.hasMore).toBe(true));

  const insertion = household.putTransactions([{ id: 'd' }]);
  act(() => result.current.loadMore());
  await act(() => insertion);
  await waitForResult(() => expect(result.current.hasMore).toBe(false));
  expect([...listedIds]).toEqual(['c,b', 'd,c,b,a']);
});

test('a screen that mounts again never starts from a stale row', async () => {
  const renderRow = () => renderHook(() => useTransactions({ ids: ['a'] }));
  const firstRender = renderRow();
  await waitForResult(() => expect(firstRender.result.current.data).toHaveLength(1));
  firstRender.unmount();
  await household.putTransactions([{ id: 'a', amountMinor: 7 }]);

  const { result } = renderRow();
  expect(result.current.data).toBeUndefined();
  await waitForResult(() => expect(result.current.data).toMatchObject([{ amountMinor: 7 }]));
});

test('a mounted screen keeps its data while other queries fill the cache', async () => {
  const balances = renderHook(useAccountBalances);
  await waitForResult(() => expect(balances.result.current.data?.size).toBe(3));
  for (let index = 0; index < 100; index += 1)
    getQuery(`search ${index}`, { selectInputs: () => [] });

  balances.rerender();
  expect(balances.result.current.data?.size).toBe(3);
});

test('during a first download the month has figures, and anything that needs history has none', async () => {
  const setDownload = (download) =>
    household.replica.update((draft) =>
      draft.putPullStates({
        [getTransactionsPath('home', 'checking')]: { watermark: 1, download },
      }),
    );
  await setDownload({ loadedFromDate: '2027-03-01' });
  const { result } = renderHook(() => ({
    march: useMonthlyTotals({ fromMonth: '2027-03', toMonth: '2027-03' }).data,
    quarter: useMonthlyTotals({ fromMonth: '2027-01', toMonth: '2027-03' }).data,
    balances: useAccountBalances().data,
  }));
  await waitForResult(() =>
    expect(result.current).toMatchObject({
      march: [{ expenseMinor: 300 }],
      quarter: undefined,
      balances: undefined,
    }),
  );
  await expect(queryTransactions()).rejects.toMatchObject({ reason: 'sync.downloading' });

  await act(() => setDownload(null));
  await waitForResult(() => expect(result.current.quarter).toHaveLength(3));
  await waitForResult(() => expect(result.current.balances?.size).toBe(3));
});

test('a double tap makes one call, a retry reuses its key, and the next call has a new one', async () => {
  mockCallFunction
    .mockRejectedValueOnce(new Error('Timed out'))
    .mockResolvedValue({ result: 'saved', documents: [] });
  const { result } = renderHook(() => useOperation('saveTag'));
  const saveTag = () => result.current.run({ name: 'Trip' });

  await act(() => Promise.allSettled([saveTag(), saveTag()]));
  expect(result.current.error.message).toBe('Timed out');
  await act(saveTag);
  await act(saveTag);

  const keys = mockCallFunction.mock.calls.map(([, request]) => request.idempotencyKey);
  expect(keys).toEqual([keys[0], keys[0], expect.not.stringContaining(keys[0])]);
  expect(result.current).toMatchObject({ error: null, isPending: false });
});
