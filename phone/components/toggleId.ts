import { MAX_SELECTED_ID_COUNT } from '@mantel/common/board/config';

export const SELECTION_LIMIT_MESSAGE = `You can choose up to ${MAX_SELECTED_ID_COUNT}. Untick one first`;

export function isSelectionFull(ids: string[]): boolean {
  return ids.length >= MAX_SELECTED_ID_COUNT;
}

/** Returns `ids` with or without `id`. A full list takes no more. */
export function toggleId(ids: string[], id: string, isIncluded: boolean): string[] {
  const otherIds = ids.filter((otherId) => otherId !== id);
  return isIncluded && !isSelectionFull(otherIds) ? [...otherIds, id] : otherIds;
}
