import { Screen } from '../components/common';

export default function SavedAddressesScreen() {
  return <Screen title="SavedAddresses" />;
}
