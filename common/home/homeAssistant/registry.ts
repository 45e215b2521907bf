import {
  getConfig,
  type Connection,
  type HassConfig,
  type HassEntityState,
} from 'home-assistant-js-websocket';
import { createDeviceId } from '../../board/devices';
import type { HubDevice } from '../hubDriver';
import { getDeviceKind } from './entityMapping';
import { applyHubTimeout } from './socket';

/** The events after which `fetchRegistry` returns something else. */
export const REGISTRY_EVENT_TYPES = [
  'area_registry_updated',
  'device_registry_updated',
  'entity_registry_updated',
  'core_config_updated',
];

/** The hub's own generated dashboard omits these integrations too. */
const OMITTED_PLATFORMS = ['mobile_app', 'backup'];

interface AreaEntry {
  area_id: string;
  name: string;
}

interface DeviceEntry {
  id: string;
  area_id: string | null;
  parent_device_id?: string | null;
}

interface EntityEntry {
  id: string;
  entity_id: string;
  platform: string;
  area_id: string | null;
  device_id: string | null;
  disabled_by: string | null;
  hidden_by: string | null;
  entity_category: string | null;
}

export interface Registry {
  config: HassConfig;
  areasById: Map<string | null | undefined, AreaEntry>;
  devicesById: Map<string | null | undefined, DeviceEntry>;
  entriesByEntityId: Map<string, EntityEntry>;
}

export async function fetchRegistry(socket: Connection): Promise<Registry> {
  const [config, areas, devices, entries] = await applyHubTimeout(
    Promise.all([
      getConfig(socket),
      socket.sendMessagePromise<AreaEntry[]>({ type: 'config/area_registry/list' }),
      socket.sendMessagePromise<DeviceEntry[]>({ type: 'config/device_registry/list' }),
      socket.sendMessagePromise<EntityEntry[]>({ type: 'config/entity_registry/list' }),
    ]),
  );
  return {
    config,
    areasById: new Map(areas.map((area) => [area.area_id, area])),
    devicesById: new Map(devices.map((device) => [device.id, device])),
    entriesByEntityId: new Map(entries.map((entry) => [entry.entity_id, entry])),
  };
}

function isOmitted({ disabled_by, hidden_by, entity_category, platform }: EntityEntry): boolean {
  return (
    Boolean(disabled_by ?? hidden_by ?? entity_category) || OMITTED_PLATFORMS.includes(platform)
  );
}

function getRoomName(entry: EntityEntry, { areasById, devicesById }: Registry): string | undefined {
  const device = devicesById.get(entry.device_id);
  const parentDevice = devicesById.get(device?.parent_device_id);
  return areasById.get(entry.area_id ?? device?.area_id ?? parentDevice?.area_id)?.name;
}

/** Returns the entities that the board can show, as devices keyed by entity id. */
export function mapDevices(
  homeId: string,
  entities: Iterable<HassEntityState>,
  registry: Registry,
): Map<string, HubDevice> {
  const devices = new Map<string, HubDevice>();
  for (const entity of entities) {
    const kind = getDeviceKind(entity);
    const entry = registry.entriesByEntityId.get(entity.entity_id);
    if (!kind || (entry && isOmitted(entry))) continue;
    devices.set(entity.entity_id, {
      // The registry id survives a rename. An entity without one cannot be renamed.
      id: createDeviceId(homeId, entry?.id ?? entity.entity_id),
      name: entity.attributes.friendly_name ?? entity.entity_id,
      kind,
      roomName: entry && getRoomName(entry, registry),
    });
  }
  return devices;
}
