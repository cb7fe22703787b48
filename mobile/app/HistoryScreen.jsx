import { Screen } from '../components/common';

export default function HistoryScreen() {
  return <Screen title="History" />;
}
