import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { createThemedStyles } from '@/hooks/useColors';

const THUMB_TRAVEL = 18;
const ANIMATION_MS = 140;

/** The indicator of a `SwitchRow`, which is itself the control. */
export function Toggle({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const toValue = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(toValue));

  useEffect(() => {
    Animated.timing(translateX, { toValue, duration: ANIMATION_MS, useNativeDriver: true }).start();
  }, [translateX, toValue]);

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 48, height: 30, padding: 2, borderRadius: 15, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: 13, backgroundColor: colors.thumb },
}));
