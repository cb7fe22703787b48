import { Screen } from '../components/common';

export default function WelcomeScreen() {
  return <Screen title="Welcome" />;
}
