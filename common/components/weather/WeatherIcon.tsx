import { memo, type ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { WeatherSymbol } from '../../board/weather';
import { BOARD_COLORS, WEATHER_COLORS } from '../../constants/boardColors';
import { useScale } from '../../hooks/useScale';

const { sun, moon, cloud, rainCloud, stormCloud, water, ice } = WEATHER_COLORS;

function Strokes({ path, color, width = 4 }: { path: string; color: string; width?: number }) {
  return <Path d={path} stroke={color} strokeWidth={width} strokeLinecap="round" fill="none" />;
}

function Cloud({ color, transform = 'translate(0 -10)' }: { color: string; transform?: string }) {
  return (
    <Path
      d="M19 50a11 11 0 0 1-.7-22A14 14 0 0 1 46 30a10 10 0 0 1 0 20z"
      fill={color}
      transform={transform}
    />
  );
}

function BehindCloud({ children }: { children: ReactNode }) {
  return (
    <>
      <G transform="translate(20 -1) scale(.7)">{children}</G>
      <Cloud color={cloud} transform="translate(-4 7) scale(.92)" />
    </>
  );
}

function UnderCloud({ color = rainCloud, children }: { color?: string; children: ReactNode }) {
  return (
    <>
      <Cloud color={color} />
      {children}
    </>
  );
}

const SUN = (
  <>
    <Circle cx={32} cy={32} r={13} fill={sun} />
    <Strokes
      path="M32 6v6M32 52v6M6 32h6M52 32h6M13.6 13.6l4.3 4.3M46.1 46.1l4.3 4.3M13.6 50.4l4.3-4.3M46.1 17.9l4.3-4.3"
      color={sun}
    />
  </>
);
const MOON = <Path d="M28 11a21 21 0 1 0 25 27A18 18 0 0 1 28 11z" fill={moon} />;
const BOLT = <Path d="M35 32 24 48h8l-3 13 13-19h-8l4-10z" fill={sun} />;

const DRAWINGS: Record<WeatherSymbol, ReactNode> = {
  clear: SUN,
  clearNight: MOON,
  partlyCloudy: <BehindCloud>{SUN}</BehindCloud>,
  partlyCloudyNight: <BehindCloud>{MOON}</BehindCloud>,
  cloudy: <Cloud color={cloud} transform="translate(0 -2)" />,
  fog: (
    <UnderCloud>
      <Strokes path="M14 47h36M20 55h24" color={stormCloud} />
    </UnderCloud>
  ),
  rain: (
    <UnderCloud>
      <Strokes path="M22 47l-3 9M33 47l-3 9M44 47l-3 9" color={water} />
    </UnderCloud>
  ),
  heavyRain: (
    <UnderCloud color={stormCloud}>
      <Strokes path="M20 46l-5 14M30 46l-5 14M40 46l-5 14M50 46l-5 14" color={water} />
    </UnderCloud>
  ),
  thunder: <UnderCloud color={stormCloud}>{BOLT}</UnderCloud>,
  thunderstorm: (
    <UnderCloud color={stormCloud}>
      {BOLT}
      <Strokes path="M18 47l-3 9M49 47l-3 9" color={water} />
    </UnderCloud>
  ),
  snow: (
    <UnderCloud>
      <Strokes
        path="M22 46v12M17 49l10 6M17 55l10-6M42 46v12M37 49l10 6M37 55l10-6"
        color={ice}
        width={2.5}
      />
    </UnderCloud>
  ),
  sleet: (
    <UnderCloud>
      <Strokes path="M20 47l-3 9M48 47l-3 9" color={water} />
      <Strokes path="M32 46v12M27 49l10 6M27 55l10-6" color={ice} width={2.5} />
    </UnderCloud>
  ),
  hail: (
    <UnderCloud color={stormCloud}>
      <Strokes path="M19 48h.1M32 48h.1M45 48h.1M25 57h.1M38 57h.1" color={ice} width={6.5} />
    </UnderCloud>
  ),
  wind: (
    <>
      <Strokes path="M8 25h26a7 7 0 1 0-7-8M8 43h22a6 6 0 1 1-6 7" color={cloud} />
      <Strokes path="M8 34h41a7 7 0 1 0-5-12" color={water} />
    </>
  ),
  cloudyWind: (
    <UnderCloud>
      <Strokes path="M10 47h38a4.5 4.5 0 1 1-4 7M16 55h18" color={water} />
    </UnderCloud>
  ),
  severe: (
    <>
      <Path d="M32 12 55 52H9z" fill={sun} stroke={sun} strokeWidth={6} strokeLinejoin="round" />
      <Strokes path="M32 25v12M32 46h.1" color={BOARD_COLORS.textOnLight} width={5} />
    </>
  ),
  unknown: <Cloud color={BOARD_COLORS.fill} transform="translate(0 -2)" />,
};

interface WeatherIconProps {
  symbol: WeatherSymbol;
  /** A design size. */
  size: number;
}

export const WeatherIcon = memo(function WeatherIcon({ symbol, size }: WeatherIconProps) {
  const scaledSize = size * useScale();
  return (
    <Svg width={scaledSize} height={scaledSize} viewBox="0 0 64 64" aria-hidden>
      {DRAWINGS[symbol]}
    </Svg>
  );
});
