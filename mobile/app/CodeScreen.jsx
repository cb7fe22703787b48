import { Screen } from '../components/common';

export default function CodeScreen() {
  return <Screen title="Code" />;
}
