import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { DeviceRef } from '@mantel/common/board/devices';
import { Icon } from '@mantel/common/components/Icon';
import type { HomeStatus } from '@mantel/common/home/homeHub';
import { useColors } from '@/hooks/useColors';
import { useConfig } from '@/hooks/useSession';
import { HomeRow } from '../homes/HomeRow';
import { isSelectionFull, SELECTION_LIMIT_MESSAGE } from '../toggleId';
import { IconButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { CONTENT_STYLE } from '../ui/Screen';
import { Section } from '../ui/Section';
import { StateCard } from '../ui/StateCard';
import { ErrorText, InputBox } from '../ui/TextField';
import { DeviceRow } from './DeviceRow';
import { indexDevices, listPickerItems, type PickerItem } from './pickerItems';

const MIN_DEVICE_COUNT_FOR_SEARCH = 12;

function SelectionLimitNotice() {
  const { cameraIds, accessoryIds } = useConfig();
  return (
    [cameraIds, accessoryIds].some(isSelectionFull) && (
      <ErrorText message={SELECTION_LIMIT_MESSAGE} />
    )
  );
}

function PickerRow({ item, showsHomeName }: { item: PickerItem; showsHomeName: boolean }) {
  const colors = useColors();
  switch (item.type) {
    case 'home':
      return (
        <View style={styles.homeHeading}>
          <Icon name="home" size={22} color={colors.text} />
          <AppText variant="heading" role="heading" style={styles.homeName}>
            {item.name}
          </AppText>
        </View>
      );
    case 'homeStatus':
      return (
        <View style={styles.homeStatus}>
          <ListCard>
            <HomeRow {...item.status} />
          </ListCard>
        </View>
      );
    case 'section':
      return <Section title={item.title} />;
    case 'device':
      return (
        <DeviceRow
          device={item.device}
          isFirst={item.isFirst}
          isLast={item.isLast}
          showsHomeName={showsHomeName}
        />
      );
  }
}

export function DevicePicker({
  statuses,
  devices,
}: {
  statuses: HomeStatus[];
  devices: DeviceRef[];
}) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const indexedDevices = useMemo(() => indexDevices(devices), [devices]);
  const items = useMemo(
    () => listPickerItems(statuses, indexedDevices, deferredQuery),
    [statuses, indexedDevices, deferredQuery],
  );

  return (
    <>
      {devices.length >= MIN_DEVICE_COUNT_FOR_SEARCH && (
        <View style={styles.search}>
          <InputBox
            label="Search"
            placeholder="Search by name or room"
            enterKeyHint="search"
            value={query}
            onChangeText={setQuery}
            trailing={
              query !== '' && (
                <IconButton icon="close" label="Clear search" onPress={() => setQuery('')} />
              )
            }
          />
          <SelectionLimitNotice />
        </View>
      )}
      <FlatList
        data={items}
        renderItem={({ item }) => <PickerRow item={item} showsHomeName={statuses.length > 1} />}
        initialNumToRender={24}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
        ListEmptyComponent={
          devices.length > 0 ? (
            <StateCard
              icon="search"
              title="No device matches"
              text="Try part of its name, its room or its type."
              action={{ label: 'Show all devices', onPress: () => setQuery('') }}
            />
          ) : (
            <StateCard
              icon="home"
              title="No devices to show"
              text="Cameras, lights, locks, doors and sensors appear here when you add them to your hub."
              action={{ label: 'Add another home', onPress: () => router.navigate('/add-home') }}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { ...CONTENT_STYLE, gap: 6, paddingBottom: 8 },
  homeHeading: { flexDirection: 'row', alignItems: 'center', gap: 8, margin: 4, marginBottom: 8 },
  homeName: { flex: 1 },
  homeStatus: { marginBottom: 14 },
});
