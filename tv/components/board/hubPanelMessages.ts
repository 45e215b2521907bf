import type { Home } from '@mantel/common/board/config';
import type { PanelMessage } from '@mantel/common/components/MessagePanel';
import type { HomeStatus } from '@mantel/common/home/homeHub';
import { CONNECTION_LABELS } from '@mantel/common/home/hubMessages';

export const NO_HUB_TEXT = 'TV is not a home hub';

export function createSignInAction({ id, name }: Home): PanelMessage['action'] {
  return { label: `Sign in to ${name}`, destination: { screen: 'hub-sign-in', homeId: id } };
}

export function describeMissingHub(status: HomeStatus | undefined): PanelMessage {
  if (!status) return { text: NO_HUB_TEXT, hint: 'Connect a home on your phone' };
  return status.connectionState === 'signedOut'
    ? { text: NO_HUB_TEXT, action: createSignInAction(status.home) }
    : { text: CONNECTION_LABELS[status.connectionState], hint: status.home.name };
}
