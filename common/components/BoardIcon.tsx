import { BOARD_COLORS } from '../constants/boardColors';
import { useScale } from '../hooks/useScale';
import { Icon, type IconName } from './Icon';

interface BoardIconProps {
  name: IconName;
  /** A design size. */
  size: number;
  color?: string;
}

export function BoardIcon({ name, size, color = BOARD_COLORS.text }: BoardIconProps) {
  return <Icon name={name} size={size * useScale()} color={color} />;
}
