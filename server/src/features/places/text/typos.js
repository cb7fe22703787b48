const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const CORRECTABLE_KEY = /^[a-z]{4,24}$/;

/**
 * Returns every key that is one deletion, transposition, substitution or insertion away from `key`.
 * A key shorter than four letters has none, since most of those would be other names.
 */
export function listSingleEdits(key) {
  if (!CORRECTABLE_KEY.test(key)) return [];
  const edits = new Set();
  for (let index = 0; index <= key.length; index += 1) {
    const head = key.slice(0, index);
    const tail = key.slice(index);
    edits.add(head + tail.slice(1));
    if (tail.length > 1) edits.add(head + tail[1] + tail[0] + tail.slice(2));
    for (const letter of ALPHABET) {
      edits.add(head + letter + tail.slice(1));
      edits.add(head + letter + tail);
    }
  }
  edits.delete(key);
  return [...edits];
}
