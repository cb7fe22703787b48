import AsyncStorage from '@react-native-async-storage/async-storage';

const DEVICE_PREFIX = 'naveta/device/';
const USERS_PREFIX = 'naveta/user/';

async function listKeys(prefix) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

/** Reads the entries under `prefix` into a Map. An unreadable or corrupt entry is left out. */
async function readEntries(prefix) {
  const keys = await listKeys(prefix).catch(() => []);
  const entries = new Map();
  await Promise.allSettled(
    keys.map(async (key) => entries.set(key, JSON.parse(await AsyncStorage.getItem(key)))),
  );
  return entries;
}

/**
 * Opens a write-through copy of the AsyncStorage entries under `prefix`, so reads are synchronous.
 *
 * A record is `{ name, version, defaultValue?, migrate? }`. A value stored under a lower version
 * goes through `migrate(value, storedVersion)`; without `migrate` it reads as `defaultValue`.
 */
async function openRecordStore(prefix) {
  const entries = await readEntries(prefix);
  const listeners = new Set();
  let isClosed = false;

  return {
    getValue({ name, version, defaultValue = null, migrate }) {
      const key = prefix + name;
      const storedEntry = entries.get(key);
      if (migrate && storedEntry?.version < version) {
        entries.set(key, { version, value: migrate(storedEntry.value, storedEntry.version) });
      }
      const entry = entries.get(key);
      return entry?.version === version ? entry.value : defaultValue;
    },

    /** Stores `value`; null removes it. If the disk write fails, the value lasts until exit. */
    async setValue({ name, version }, value) {
      if (isClosed) return;
      const key = prefix + name;
      let diskWrite;
      if (value === null) {
        entries.delete(key);
        diskWrite = AsyncStorage.removeItem(key);
      } else {
        entries.set(key, { version, value });
        diskWrite = AsyncStorage.setItem(key, JSON.stringify({ version, value }));
      }
      listeners.forEach((listener) => listener());
      await Promise.allSettled([diskWrite]);
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Discards all later writes, such as those of a request that outlives its session. */
    close() {
      isClosed = true;
    },
  };
}

export function openDeviceStore() {
  return openRecordStore(DEVICE_PREFIX);
}

export function openUserStore(userId) {
  return openRecordStore(`${USERS_PREFIX}${userId}/`);
}

export async function deleteUserStores() {
  const keys = await listKeys(USERS_PREFIX);
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}
