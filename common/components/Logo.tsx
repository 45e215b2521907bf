import Svg, { Circle, G, Path } from 'react-native-svg';
import { BOARD_COLORS } from '../constants/boardColors';

export function Logo({ size, color }: { size: number; color: string }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M10 34 48 9l38 25v34a8 8 0 0 1-8 8H18a8 8 0 0 1-8-8zM32 88h32"
          stroke={color}
          strokeWidth={5.5}
        />
        <G stroke={BOARD_COLORS.logoAccent} strokeWidth={5}>
          <Circle cx={48} cy={47} r={17} />
          <Path d="M48 39v9l6 4" />
        </G>
      </G>
    </Svg>
  );
}
