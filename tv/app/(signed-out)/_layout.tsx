import { DEFAULT_CONFIG } from '@mantel/common/board/config';
import { ScreenStack } from '@/components/ScreenStack';

export const unstable_settings = { anchor: 'waiting' };

export default function SignedOutLayout() {
  return <ScreenStack wallpaper={DEFAULT_CONFIG.wallpaper} photo={null} />;
}
