import type { BoardConfig } from '../board/config';
import type { WallpaperPhoto } from '../board/wallpaper';
import { fetchPhoto } from '../firebase/boardReadService';
import type { Database } from '../firebase/database';

interface PhotoHolder {
  getBoard(): { config: BoardConfig | null; photo: WallpaperPhoto | null };
  setPhoto(photo: WallpaperPhoto): void;
}

/**
 * Returns a function that downloads the photo which config names, unless `holder` has it.
 * After a failed download, the next call tries again.
 */
export function createPhotoLoader(database: Database, holder: PhotoHolder): () => Promise<void> {
  let loadingAssetRef: string | undefined;

  function getMissingAssetRef(): string | undefined {
    const { config, photo } = holder.getBoard();
    const assetRef = config?.wallpaper.photoAssetRef;
    return assetRef === photo?.photoAssetRef ? undefined : assetRef;
  }

  return async function loadMissingPhoto() {
    const assetRef = getMissingAssetRef();
    if (!assetRef || assetRef === loadingAssetRef) return;
    loadingAssetRef = assetRef;
    const photo = await fetchPhoto(database).catch(() => null);
    if (loadingAssetRef === assetRef) loadingAssetRef = undefined;
    if (photo && photo.photoAssetRef === getMissingAssetRef()) holder.setPhoto(photo);
  };
}
