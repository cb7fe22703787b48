// A key store maps the hash of a request to its Idempotency-Key, through the `get`, `set` and
// `delete` methods of a Map.
import { DAY_MS } from '@naveta/rules';

/** An equal request made after this long is a new one, and not a retry. */
const KEY_LIFETIME_MS = DAY_MS;

/** Creates a key store in `userStore`, so that its keys outlive the screen and the process. */
export function createPersistentKeyStore(userStore, name) {
  const record = { name: `idempotencyKeys/${name}`, version: 1, defaultValue: [] };
  const listEntries = () =>
    userStore.getValue(record).filter(({ sentAt }) => Date.now() - sentAt < KEY_LIFETIME_MS);
  const listOtherEntries = (hash) => listEntries().filter((entry) => entry.hash !== hash);

  return {
    get: (hash) => listEntries().find((entry) => entry.hash === hash)?.key,
    set: (hash, key) =>
      userStore.setValue(record, [...listOtherEntries(hash), { hash, key, sentAt: Date.now() }]),
    delete: (hash) => userStore.setValue(record, listOtherEntries(hash)),
  };
}
