import { Screen } from '../components/common';

export default function DepositScreen() {
  return <Screen title="Deposit" />;
}
