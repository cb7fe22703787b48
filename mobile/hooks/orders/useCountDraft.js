import { useUserValue } from '../useStoredValue';

const COUNT_DRAFTS_RECORD = { name: 'countDrafts', version: 1, defaultValue: [] };
const MAX_DRAFT_COUNT = 20;

/**
 * Returns `[text, saveText]` for the bottle count typed for `order` but not yet sent; `text` is
 * null without one. A draft belongs to one `version`, so it lapses when the status changes.
 */
export function useCountDraft({ id: orderId, version }) {
  const [drafts, setDrafts] = useUserValue(COUNT_DRAFTS_RECORD);
  const draft = drafts.find((other) => other.orderId === orderId && other.version === version);

  function saveText(text) {
    const otherDrafts = drafts.filter((other) => other.orderId !== orderId);
    setDrafts([{ orderId, version, text }, ...otherDrafts].slice(0, MAX_DRAFT_COUNT));
  }

  return [draft?.text ?? null, saveText];
}
