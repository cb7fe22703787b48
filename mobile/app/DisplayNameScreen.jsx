import { Screen } from '../components/common';

export default function DisplayNameScreen() {
  return <Screen title="DisplayName" />;
}
