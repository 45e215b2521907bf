import { selectionSchema, type Selection } from '@mantel/common/board/config';
import {
  applyPatch,
  findInvalidFields,
  isPatchEmpty,
  subtractPatch,
  type ConfigEdit,
  type ConfigPatch,
} from '@mantel/common/board/configPatch';
import { getHomeId } from '@mantel/common/board/devices';
import type { WallpaperPhoto } from '@mantel/common/board/wallpaper';
import { omitDeletedDevices } from '@mantel/common/home/deviceSelection';
import type { SyncContext } from './syncContext';

/** The rules' refusal of one field would block every later publish, so it is never stored. */
function assertValidPatch(patch: ConfigPatch): void {
  const invalidFields = findInvalidFields(patch);
  if (!isPatchEmpty(invalidFields)) {
    throw new RangeError(`Invalid config fields: ${JSON.stringify(invalidFields)}`);
  }
}

export function saveEdit({ stored }: SyncContext, edit: ConfigEdit): void {
  assertValidPatch(edit);
  stored.setState(({ pendingEdit }) => ({ pendingEdit: applyPatch(pendingEdit, edit) }));
}

export function savePhoto({ stored }: SyncContext, photo: WallpaperPhoto): void {
  const edit: ConfigEdit = { wallpaper: { kind: 'photo', photoAssetRef: photo.photoAssetRef } };
  stored.setState(({ pendingEdit }) => ({ photo, pendingEdit: applyPatch(pendingEdit, edit) }));
}

/** Makes this the source device. Another device's ids mean nothing here, so they are dropped. */
export function saveSelection(context: SyncContext, edit: Partial<Selection>): void {
  assertValidPatch(edit);
  const currentSelection = selectionSchema.parse(
    context.isSourceDevice() ? context.getConfig() : {},
  );
  context.stored.setState({
    publishedSnapshot: null,
    pendingSelection: { ...currentSelection, ...edit },
  });
}

/** Deselects the devices that their hub has deleted, and those of removed homes. */
export function dropDeletedDevices(context: SyncContext): void {
  const config = context.getConfig();
  if (!config) return;
  const selectExisting = (deviceIds: string[]) =>
    omitDeletedDevices(deviceIds, context.home.homeHub.listDevices()).filter((deviceId) =>
      config.homes.some(({ id }) => id === getHomeId(deviceId)),
    );
  const edit = subtractPatch(
    {
      cameraIds: selectExisting(config.cameraIds),
      accessoryIds: selectExisting(config.accessoryIds),
    },
    config,
  );
  if (!isPatchEmpty(edit)) saveEdit(context, edit);
}
