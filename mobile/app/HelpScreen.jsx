import { Screen } from '../components/common';

export default function HelpScreen() {
  return <Screen title="Help" />;
}
