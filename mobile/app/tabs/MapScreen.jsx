import { Screen } from '../../components/common';

export default function MapScreen() {
  return <Screen title="Map" />;
}
