import { Screen } from '../../components/common';

export default function ProgressScreen() {
  return <Screen title="Progress" />;
}
