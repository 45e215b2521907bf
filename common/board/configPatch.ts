import isEqual from 'lodash.isequal';
import {
  configSchema,
  DEFAULT_CONFIG,
  MAX_HOME_COUNT,
  MAX_SELECTED_ID_COUNT,
  type BoardConfig,
  type Selection,
} from './config';

/** The fields of a group are patched one by one, so that two devices can edit the same group. */
const GROUP_KEYS = ['panels', 'wallpaper', 'nightMode'] as const;

type GroupKey = (typeof GROUP_KEYS)[number];
type MetadataKey = 'id' | 'schemaVersion' | 'updatedAt';

export type ConfigPatch = Partial<Omit<BoardConfig, GroupKey | MetadataKey>> & {
  [Key in GroupKey]?: Partial<BoardConfig[Key]>;
};

/** A change that any of the account's devices may make. */
export type ConfigEdit = Omit<ConfigPatch, keyof Selection | 'sourceDevice'>;

/** Returns `base`, a config or an earlier patch, with the fields of `patch` over it. */
export function applyPatch<Base extends ConfigPatch>(base: Base, patch: ConfigPatch): Base {
  const groups = GROUP_KEYS.filter((key) => key in patch).map((key) => [
    key,
    { ...base[key], ...patch[key] },
  ]);
  return { ...base, ...patch, ...Object.fromEntries(groups) };
}

function omitEqualFields<Fields extends object>(fields: Fields, other: object = {}) {
  const otherValues = new Map(Object.entries(other));
  return Object.fromEntries(
    Object.entries(fields).filter(([key, value]) => !isEqual(value, otherValues.get(key))),
  ) as Partial<Fields>;
}

/** Returns the fields of `patch` whose values are not in `applied`. */
export function subtractPatch(patch: ConfigPatch, applied: ConfigPatch): ConfigPatch {
  const remainder: Record<string, unknown> = omitEqualFields(patch, applied);
  for (const key of GROUP_KEYS) {
    const group = omitEqualFields(patch[key] ?? {}, applied[key]);
    if (Object.keys(group).length > 0) remainder[key] = group;
    else delete remainder[key];
  }
  return remainder;
}

export function isPatchEmpty(patch: ConfigPatch): boolean {
  return Object.keys(patch).length === 0;
}

/** Returns the fields of `patch` that the security rules would refuse. */
export function findInvalidFields(patch: ConfigPatch): ConfigPatch {
  const oversizedLists = Object.entries(patch).filter(
    ([key, value]) =>
      Array.isArray(value) &&
      value.length > (key === 'homes' ? MAX_HOME_COUNT : MAX_SELECTED_ID_COUNT),
  );
  const validConfig = configSchema.parse(applyPatch(DEFAULT_CONFIG, patch));
  return { ...subtractPatch(patch, validConfig), ...Object.fromEntries(oversizedLists) };
}
