import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { loadCollection, saveCollection } from '@/services/copy/saved-collection';
import { deviceStorage } from '@/services/device/storage';

const running = new AbortController().signal;
const records = (ids, version) =>
  ids.map((id) => ({ id: `r${String(id).padStart(2, '0')}`, version, notes: 'x'.repeat(100_000) }));

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test('a large copy is split into small values and comes back whole', async () => {
  const copy = { records: records([...Array(20).keys()], 1), cursorMs: 5 };
  await saveCollection('leads', 'e1', copy, running);

  const values = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Math.max(...values.map(([, value]) => value.length))).toBeLessThan(350_000);
  expect(await loadCollection('leads', 'e1')).toEqual(copy);
});

test('another epoch, another format version or damage discards the copy', async () => {
  await saveCollection('leads', 'e1', { records: records([1], 1), cursorMs: 5 }, running);
  expect(await loadCollection('leads', 'e2')).toBeNull();

  const [key] = await AsyncStorage.getAllKeys();
  const saved = await AsyncStorage.getItem(key);
  for (const value of [
    saved.replace(/^1/, '2'),
    saved.slice(0, 50),
    saved.replace('notes', 'nodes'),
  ]) {
    await AsyncStorage.setItem(key, value);
    expect(await loadCollection('leads', 'e1')).toBeNull();
  }
});

test('a save that fails part-way never loses a record or moves the cursor past one', async () => {
  const ids = fc.uniqueArray(fc.nat(15), { maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(ids, ids, fc.nat(3), async (oldIds, newIds, writesLeft) => {
      await AsyncStorage.clear();
      await saveCollection('leads', 'e1', { records: records(oldIds, 1), cursorMs: 1 }, running);

      const { write } = deviceStorage;
      const full = jest
        .spyOn(deviceStorage, 'write')
        .mockImplementation((...args) =>
          writesLeft-- > 0 ? write(...args) : Promise.reject(new Error('full')),
        );
      await saveCollection('leads', 'e1', { records: records(newIds, 2), cursorMs: 2 }, running);
      full.mockRestore();

      const loaded = await loadCollection('leads', 'e1');
      fc.pre(loaded !== null);
      const loadedIds = loaded.records.map(({ id }) => Number(id.slice(1)));
      expect(loadedIds).toEqual([...new Set(loadedIds)]);
      expect(loadedIds).toEqual(
        expect.arrayContaining(newIds.filter((id) => loaded.cursorMs === 2 || oldIds.includes(id))),
      );
      expect(loaded.records.every(({ version }) => version >= loaded.cursorMs)).toBe(true);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a stopped save writes nothing', async () => {
  await saveCollection('leads', 'e1', { records: records([1], 1), cursorMs: 5 }, { aborted: true });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
