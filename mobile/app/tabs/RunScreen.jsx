import { Screen } from '../../components/common';

export default function RunScreen() {
  return <Screen title="Run" />;
}
