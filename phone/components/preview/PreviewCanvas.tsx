import type { ReactNode } from 'react';
import { BoardCanvas } from '@mantel/common/components/BoardCanvas';
import { useServices } from '@/hooks/useServices';
import { useConfig, useSetting } from '@/hooks/useSession';

/** The TV's canvas, with the wallpaper as it is being edited. */
export function PreviewCanvas({ width, children }: { width: number; children?: ReactNode }) {
  const { convertBlurRadius } = useServices();
  const { wallpaper } = useConfig();
  const photo = useSetting('photo');
  return (
    <BoardCanvas
      width={width}
      wallpaper={wallpaper}
      photo={photo}
      convertBlurRadius={convertBlurRadius}
    >
      {children}
    </BoardCanvas>
  );
}
