import { router } from 'expo-router';
import type { HomeStatus } from '@mantel/common/home/homeHub';
import { CONNECTION_LABELS } from '@mantel/common/home/hubMessages';
import { LinkRow } from '../ui/Row';

export function HomeRow({ home, connectionState }: HomeStatus) {
  return (
    <LinkRow
      icon="home"
      title={home.name}
      subtitle={CONNECTION_LABELS[connectionState]}
      isSubtitleError={connectionState === 'signedOut' || connectionState === 'banned'}
      onPress={() => router.navigate({ pathname: '/edit-home', params: { homeId: home.id } })}
    />
  );
}
