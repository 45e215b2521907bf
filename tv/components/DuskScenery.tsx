import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { GradientFill } from '@mantel/common/components/GradientFill';
import { SCENERY_COLORS } from '@mantel/common/constants/boardColors';

const { zenith, sky, haze, horizon, sun, farRidge, middleRidge, nearRidge } = SCENERY_COLORS;

const SKY_STOPS = [
  { color: zenith, position: 0 },
  { color: sky, position: 0.44 },
  { color: haze, position: 0.62 },
  { color: horizon, position: 0.74 },
];

export function DuskScenery() {
  return (
    <>
      <GradientFill gradientStops={SKY_STOPS} angleDeg={180} />
      <Svg viewBox="0 0 1920 1080" style={StyleSheet.absoluteFill} aria-hidden>
        <Circle cx={1770} cy={690} r={84} fill={sun} />
        <Path
          d="M0 640 160 550 430 680 700 560 980 720 1200 660 1500 700 1750 730 1920 650V1080H0z"
          fill={farRidge}
        />
        <Path
          d="M0 800 300 700 620 820 900 760 1250 880 1600 790 1920 870V1080H0z"
          fill={middleRidge}
        />
        <Path d="M0 930 380 860 800 960 1300 920 1920 1000V1080H0z" fill={nearRidge} />
      </Svg>
    </>
  );
}
