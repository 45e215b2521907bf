import { signOut } from '@mantel/common/firebase/authService';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSession';
import { ConfirmDialog } from './ui/AppDialog';

export function SignOutDialog({ onClose }: { onClose(): void }) {
  const { firebase } = useServices();
  const isSynced = useSetting('cloudStatus') === 'synced';
  return (
    <ConfirmDialog
      title="Sign out?"
      text={
        isSynced
          ? 'Your TV keeps its board, but this device stops updating it.'
          : 'Changes that have not been synced yet will be lost, and this device stops updating your board.'
      }
      confirmLabel="Sign out of this device"
      onConfirm={() => signOut(firebase)}
      onClose={onClose}
    />
  );
}
