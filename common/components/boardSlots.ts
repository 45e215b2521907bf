import { createContext, type ComponentType, type ReactNode } from 'react';
import type { StyleProp, ViewProps, ViewStyle } from 'react-native';
import { useRequiredContext } from '../hooks/useRequiredContext';

export type BoardDestination =
  | { screen: 'status' | 'settings' | 'location' | 'agenda' | 'reminders' | 'cameras' | 'home' }
  | { screen: 'hub-sign-in'; homeId: string };

export interface BoardLinkProps {
  destination: BoardDestination;
  label: string;
  /** The design radius of the focus ring. */
  radius: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export interface DeviceTileProps {
  deviceId: string;
  /** A design size. */
  height: number;
}

/** The parts that are live and focusable on the TV, and placeholders in the phone's preview. */
export interface BoardSlots {
  Link: ComponentType<BoardLinkProps>;
  /** Wraps a column or a panel, so that the D-pad reaches its links from any direction. */
  FocusRegion: ComponentType<ViewProps>;
  CameraTile: ComponentType<DeviceTileProps>;
  AccessoryTile: ComponentType<DeviceTileProps>;
}

export const BoardSlotsContext = createContext<BoardSlots | null>(null);

export function useBoardSlots(): BoardSlots {
  return useRequiredContext(BoardSlotsContext, 'BoardSlotsContext');
}
