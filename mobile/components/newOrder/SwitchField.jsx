import { useController } from 'react-hook-form';
import { SwitchRow } from '../ui';

/** A SwitchRow bound to react-hook-form. */
export function SwitchField({ control, name, ...rowProps }) {
  const { field } = useController({ control, name });
  return <SwitchRow padded={false} value={field.value} onChange={field.onChange} {...rowProps} />;
}
