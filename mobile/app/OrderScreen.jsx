import { Screen } from '../components/common';

export default function OrderScreen() {
  return <Screen title="Order" />;
}
