import type { DeviceRef } from '@mantel/common/board/devices';
import { useHomeHub } from '@mantel/common/hooks/useHomeHub';
import { DevicePicker } from '@/components/devices/DevicePicker';
import { EditorScreen } from '@/components/EditorScreen';
import { NoHomeCard } from '@/components/homes/NoHomeCard';
import { ScreenFrame } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSession } from '@/hooks/useSession';

const TITLE = 'Home devices';
const NO_DEVICES: DeviceRef[] = [];

export default function HomeDevicesScreen() {
  const { statuses, listing } = useHomeHub(useSession().home.homeHub);
  if (statuses.length === 0) {
    return (
      <EditorScreen title={TITLE}>
        <NoHomeCard />
      </EditorScreen>
    );
  }
  return (
    <ScreenFrame>
      <ScreenHeader title={TITLE} />
      <DevicePicker statuses={statuses} devices={listing.hub ? listing.devices : NO_DEVICES} />
    </ScreenFrame>
  );
}
