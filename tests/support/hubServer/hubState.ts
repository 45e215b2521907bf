export interface Entity {
  state: string;
  attributes: Record<string, unknown>;
  changedAtMs?: number;
  /** Fields of the entity's registry entry; null for an entity without one. */
  registry?: Record<string, string> | null;
}

export type HubState = ReturnType<typeof createHubState>;

export function createEntity(
  name: string,
  state: string,
  attributes = {},
  registry?: Entity['registry'],
): Entity {
  const registryEntry =
    registry === null ? null : { id: `registry-${name.replaceAll(' ', '-')}`, ...registry };
  return { state, attributes: { friendly_name: name, ...attributes }, registry: registryEntry };
}

export function createHubState() {
  return {
    entities: new Map<string, Entity>([
      ['lock.front_door', createEntity('Front Door', 'locked', {}, { area_id: 'hallway' })],
      [
        'light.floor_lamp',
        createEntity('Floor Lamp', 'on', { brightness: 102 }, { device_id: 'lamp' }),
      ],
      [
        'camera.porch',
        createEntity(
          'Front Porch',
          'idle',
          { entity_picture: '/api/camera_proxy/camera.porch?token=first' },
          null,
        ),
      ],
    ]),
    forecasts: {} as Record<string, object[] | null>,
    runState: 'RUNNING',
    isOnboarded: true,
    isBanning: false,
    requiresTwoFactor: false,
    refreshTokens: new Set<string>(),
    /** Maps each valid access token to its refresh token. */
    accessTokens: new Map<string, string>(),
    /** The failures that a real hub counts towards an IP ban. */
    failedLoginCount: 0,
    requestPaths: [] as string[],
    commandTypes: new Set<string>(),
  };
}
