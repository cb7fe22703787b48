import { Screen } from '../components/common';

export default function WithdrawScreen() {
  return <Screen title="Withdraw" />;
}
