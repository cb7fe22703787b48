import { Screen } from '../../components/common';

export default function WalletScreen() {
  return <Screen title="Wallet" />;
}
