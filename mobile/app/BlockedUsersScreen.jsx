import { Screen } from '../components/common';

export default function BlockedUsersScreen() {
  return <Screen title="BlockedUsers" />;
}
