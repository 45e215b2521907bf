import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { DeviceRef } from '@mantel/common/board/devices';
import { DEVICE_ICONS } from '@mantel/common/components/home/deviceIcons';
import { RADII } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';
import { toggleId } from '../toggleId';
import { Divider } from '../ui/Card';
import { CheckRow } from '../ui/Row';

interface DeviceRowProps {
  device: DeviceRef;
  isFirst: boolean;
  isLast: boolean;
  showsHomeName: boolean;
}

/** Subscribes to its own checkbox, so that a tick renders no other row of a long list. */
export const DeviceRow = memo(function DeviceRow({
  device,
  isFirst,
  isLast,
  showsHomeName,
}: DeviceRowProps) {
  const { settingsStore, editConfig } = useSession().sync;
  const listKey = device.kind === 'camera' ? 'cameraIds' : 'accessoryIds';
  const isChecked = useStore(
    settingsStore,
    ({ config }) => config?.[listKey].includes(device.id) ?? false,
  );

  function handleChange(isIncluded: boolean): void {
    const selectedIds = settingsStore.getState().config?.[listKey] ?? [];
    editConfig({ [listKey]: toggleId(selectedIds, device.id, isIncluded) });
  }

  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider />}
      <CheckRow
        icon={DEVICE_ICONS[device.kind]}
        title={device.name}
        subtitle={[device.roomName, showsHomeName && device.homeName].filter(Boolean).join(' · ')}
        isChecked={isChecked}
        onChange={handleChange}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    marginBottom: 14,
  },
});
