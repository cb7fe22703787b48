import AsyncStorage from '@react-native-async-storage/async-storage';
import { createQueryClient, persistQueryCache } from '../../services/storage/queryCache';
import {
  deleteUserStores,
  openDeviceStore,
  openUserStore,
} from '../../services/storage/recordStore';

const RECORD = { name: 'draft', version: 2, defaultValue: 'default' };

async function readAfterRestart(record, userId = 'ana') {
  return (await openUserStore(userId)).getValue(record);
}

describe('the record store', () => {
  beforeEach(async () => {
    await (await openUserStore('ana')).setValue(RECORD, 'stored');
  });

  test('keeps a value across a restart', async () => {
    expect(await readAfterRestart(RECORD)).toBe('stored');
  });

  test('keeps users apart', async () => {
    expect(await readAfterRestart(RECORD, 'mihai')).toBe('default');
  });

  test('migrates a value of an earlier version', async () => {
    const migrate = (value, storedVersion) => ({ value, storedVersion });
    expect(await readAfterRestart({ ...RECORD, version: 3, migrate })).toEqual({
      value: 'stored',
      storedVersion: 2,
    });
  });

  test.each([1, 3])('gives the default to version %i, which has no migration', async (version) => {
    expect(await readAfterRestart({ ...RECORD, version })).toBe('default');
  });

  test('reads the other entries when one is corrupt', async () => {
    await AsyncStorage.setItem('naveta/user/ana/corrupt', '{"truncated');
    expect(await readAfterRestart(RECORD)).toBe('stored');
  });

  test('keeps a value in memory when the disk is full', async () => {
    const store = await openUserStore('ana');
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    await store.setValue(RECORD, 'changed');
    expect(store.getValue(RECORD)).toBe('changed');
  });

  test("deletes users' values and keeps the device's", async () => {
    await (await openDeviceStore()).setValue(RECORD, 'dark');
    await deleteUserStores();
    expect(await AsyncStorage.getAllKeys()).toEqual(['naveta/device/draft']);
  });
});

describe('the stored query cache', () => {
  /** Runs `fillCache` on one query client, and returns a second one restored from storage. */
  async function restoreAfter(fillCache) {
    jest.useFakeTimers();
    const queryClient = createQueryClient();
    await persistQueryCache(queryClient, await openUserStore('ana'));
    await fillCache(queryClient);
    await jest.advanceTimersByTimeAsync(3000);
    const restoredClient = createQueryClient();
    await persistQueryCache(restoredClient, await openUserStore('ana'));
    return restoredClient;
  }

  test('holds the first two pages of a long list', async () => {
    const queryClient = await restoreAfter((client) =>
      client.setQueryData(['wallet'], { pages: ['a', 'b', 'c'], pageParams: [null, 1, 2] }),
    );
    expect(queryClient.getQueryData(['wallet'])).toEqual({
      pages: ['a', 'b'],
      pageParams: [null, 1],
    });
  });

  test('holds the four newest map results', async () => {
    const queryClient = await restoreAfter((client) => {
      for (const index of [1, 2, 3, 4, 5, 6])
        client.setQueryData(['nearby', index], index, { updatedAt: index });
    });
    expect(queryClient.getQueriesData({}).map(([, data]) => data)).toEqual([6, 5, 4, 3]);
  });

  test('leaves out a query that opts out', async () => {
    const queryClient = await restoreAfter((client) =>
      client.fetchQuery({ queryKey: ['search'], queryFn: () => [], meta: { persist: false } }),
    );
    expect(queryClient.getQueryData(['search'])).toBeUndefined();
  });
});
