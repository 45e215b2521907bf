import { useStore } from 'zustand';
import { DEFAULT_CONFIG } from '@mantel/common/board/config';
import { LocaleContext, useDeviceLocale } from '@mantel/common/hooks/useLocale';
import { ScreenStack } from '@/components/ScreenStack';
import { useServices } from '@/hooks/useServices';
import { SessionContext } from '@/hooks/useSession';
import type { TvSession } from '@/sync/tvSession';

export const unstable_settings = { anchor: 'index' };

function SessionStack({ session }: { session: TvSession }) {
  const config = useStore(
    session.boardStore,
    (board) => (!board.isRefused && board.config) || DEFAULT_CONFIG,
  );
  const photo = useStore(session.boardStore, (board) => board.photo);
  const locale = useDeviceLocale(useServices().getLocaleSettings, config);
  return (
    <SessionContext value={session}>
      <LocaleContext value={locale}>
        <ScreenStack wallpaper={config.wallpaper} photo={photo} />
      </LocaleContext>
    </SessionContext>
  );
}

export default function AccountLayout() {
  const { session } = useStore(useServices().accountStore);
  return session && <SessionStack key={session.account.uid} session={session} />;
}
