import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

/** Glyphs that Ionicons lacks, on a 24 x 24 grid. */
const CUSTOM_GLYPHS = {
  plug: 'M8 3a1 1 0 0 1 2 0v4h4V3a1 1 0 0 1 2 0v4h2a1 1 0 0 1 1 1v4a6 6 0 0 1-5 5.9V22h-4v-4.1A6 6 0 0 1 5 12V8a1 1 0 0 1 1-1h2z',
  garage: 'M12 3l10 5v13h-3V11H5v10H2V8zM6.5 12.5h11v2h-11zm0 3.2h11v2h-11zm0 3.3h11v2h-11z',
  'garage-open': 'M12 3l10 5v13h-3V11H5v10H2V8zM6.5 12.5h11v2h-11z',
  door: 'M6 3a1 1 0 0 1 1-1h10a1 1 0 0 1 1 1v17h3v2H3v-2h3zm8.8 7.8a1.2 1.2 0 1 0 0 2.4 1.2 1.2 0 0 0 0-2.4z',
  'door-open':
    'M5 4l9-2.5V22.5L5 21H3v-2h2zm6.2 6.8a1.2 1.2 0 1 0 0 2.4 1.2 1.2 0 0 0 0-2.4zM15.5 3.5H19V19h2v2h-4V5.5h-1.5z',
  window:
    'M5 2h14a1 1 0 0 1 1 1v18a1 1 0 0 1-1 1H5a1 1 0 0 1-1-1V3a1 1 0 0 1 1-1zm1 2v7h5V4zm7 0v7h5V4zm-7 9v7h5v-7zm7 0v7h5v-7z',
};

export type IconName = keyof typeof Ionicons.glyphMap | keyof typeof CUSTOM_GLYPHS;

interface IconProps {
  name: IconName;
  size: number;
  color: string;
}

function isCustomGlyph(name: IconName): name is keyof typeof CUSTOM_GLYPHS {
  return name in CUSTOM_GLYPHS;
}

export const Icon = memo(function Icon({ name, size, color }: IconProps) {
  if (!isCustomGlyph(name)) return <Ionicons name={name} size={size} color={color} aria-hidden />;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d={CUSTOM_GLYPHS[name]} fill={color} fillRule="evenodd" />
    </Svg>
  );
});
