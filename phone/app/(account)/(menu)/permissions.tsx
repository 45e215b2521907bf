import { PermissionList } from '@/components/permissions/PermissionList';
import { Screen } from '@/components/ui/Screen';

export default function PermissionsScreen() {
  return (
    <Screen title="Permissions" button="menu">
      <PermissionList />
    </Screen>
  );
}
