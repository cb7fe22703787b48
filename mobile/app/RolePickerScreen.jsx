import { Screen } from '../components/common';

export default function RolePickerScreen() {
  return <Screen title="RolePicker" />;
}
