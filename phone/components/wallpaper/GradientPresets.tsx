import isEqual from 'lodash.isequal';
import { Pressable, View } from 'react-native';
import { GradientFill } from '@mantel/common/components/GradientFill';
import { Icon } from '@mantel/common/components/Icon';
import { GRADIENT_PRESETS } from '@/constants/gradientPresets';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { createThemedStyles, useColors } from '@/hooks/useColors';
import { useConfig, useSession } from '@/hooks/useSession';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function GradientPresets() {
  const styles = useStyles();
  const colors = useColors();
  const { sync } = useSession();
  const { gradientStops } = useConfig().wallpaper;

  return (
    <Card role="radiogroup" aria-label="Presets" style={styles.grid}>
      {GRADIENT_PRESETS.map(({ name, ...gradient }) => {
        const isSelected = isEqual(gradient.gradientStops, gradientStops);
        return (
          <Pressable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => sync.editConfig({ wallpaper: gradient })}
            style={({ pressed }) => [styles.preset, pressed && styles.pressed]}
          >
            <View style={styles.swatch}>
              <GradientFill {...gradient} />
              {isSelected && <Icon name="checkmark-circle" size={24} color={colors.thumb} />}
            </View>
            <AppText
              variant={isSelected ? 'smallLabel' : 'caption'}
              tone={isSelected ? 'primary' : 'secondaryText'}
              numberOfLines={1}
            >
              {name}
            </AppText>
          </Pressable>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 10 },
  preset: { width: '25%', alignItems: 'center', gap: 3, padding: 4, borderRadius: RADII.control },
  pressed: { backgroundColor: colors.divider },
  swatch: {
    width: '100%',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
}));
