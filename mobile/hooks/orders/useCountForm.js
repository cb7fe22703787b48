import { parseBottleCount } from '@naveta/rules';
import { useForm, useWatch } from 'react-hook-form';
import { useCountDraft } from './useCountDraft';

/**
 * The form of one bottle count within `range`. It starts from the draft kept for `order`, or else
 * from `defaultCount`. `count` is undefined while the text is invalid, `fieldProps` are for
 * CountField, and `handleSubmit(onValid)` returns a handler that passes the count to `onValid`.
 */
export function useCountForm(order, { defaultCount, range }) {
  const [draftText, saveDraftText] = useCountDraft(order);
  const form = useForm({
    mode: 'onChange',
    defaultValues: { count: draftText || String(defaultCount) },
  });
  const parseCount = (text) => parseBottleCount(text, range).value;

  return {
    count: parseCount(useWatch({ control: form.control, name: 'count' })),
    fieldProps: { control: form.control, range, onChangeText: saveDraftText },
    handleSubmit: (onValid) =>
      form.handleSubmit(({ count: text }) => {
        saveDraftText(text);
        onValid(parseCount(text));
      }),
  };
}
