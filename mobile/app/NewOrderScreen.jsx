import { Screen } from '../components/common';

export default function NewOrderScreen() {
  return <Screen title="NewOrder" />;
}
