import { router } from 'expo-router';
import type { BoardDestination, BoardLinkProps } from '@mantel/common/components/boardSlots';
import { Focusable } from '../controls/Focusable';

function openDestination({ screen, ...params }: BoardDestination): void {
  router.navigate({ pathname: `/${screen}`, params });
}

export function BoardLink({ destination, ...focusableProps }: BoardLinkProps) {
  return (
    <Focusable
      isPreferred={destination.screen === 'status'}
      onPress={() => openDestination(destination)}
      {...focusableProps}
    />
  );
}
