import { use, useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { Animated, type Role, type StyleProp, type View, type ViewStyle } from 'react-native';
import { BOARD_COLORS } from '@mantel/common/constants/boardColors';
import { createScaledStyles, useScale } from '@mantel/common/hooks/useScale';
import { useServices } from '@/hooks/useServices';
import { ControlRegistrarContext, FocusRecorderContext, FocusRingContext } from './focusContexts';

const RING_WIDTH = 4;
const FOCUSED_SCALE = 1.04;
const FOCUS_ANIMATION_MS = 150;

export interface FocusableProps {
  label: string;
  /** The design radius of the content. */
  radius: number;
  /** Takes focus when it mounts. A screen has one such control. */
  isPreferred?: boolean;
  role?: Role;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  viewRef?: RefObject<View | null>;
  onPress?(): void;
  onFocus?(): void;
  children: ReactNode | ((isHighlighted: boolean) => ReactNode);
}

/** A control that the native focus engine can reach. It draws the focus ring. */
export function Focusable({
  label,
  radius,
  isPreferred = false,
  role = 'button',
  isSelected,
  style,
  viewRef,
  onPress,
  onFocus,
  children,
}: FocusableProps) {
  const styles = useStyles();
  const borderRadius = (radius + RING_WIDTH) * useScale();
  const { Pressable } = useServices().remoteControl;
  const registerControl = use(ControlRegistrarContext);
  const recordFocus = use(FocusRecorderContext);
  const ownRef = useRef<View>(null);
  const ref = viewRef ?? ownRef;
  const [focus, setFocus] = useState<'never' | 'focused' | 'blurred'>('never');
  const isHighlighted = use(FocusRingContext) && focus === 'focused';
  const [highlight] = useState(() => new Animated.Value(0));
  const [scale] = useState(() =>
    highlight.interpolate({ inputRange: [0, 1], outputRange: [1, FOCUSED_SCALE] }),
  );

  useEffect(() => (ref.current ? registerControl(ref.current) : undefined), [ref, registerControl]);

  useEffect(() => {
    if (focus === 'never') return;
    const toValue = isHighlighted ? 1 : 0;
    Animated.timing(highlight, {
      toValue,
      duration: FOCUS_ANIMATION_MS,
      useNativeDriver: true,
    }).start();
  }, [highlight, isHighlighted, focus]);

  function handleFocus(): void {
    setFocus('focused');
    if (ref.current) recordFocus(ref.current);
    onFocus?.();
  }

  return (
    <Pressable
      ref={ref}
      role={role}
      aria-label={label}
      aria-selected={isSelected}
      // While this prop is true, tvOS moves focus back here after each layout of the view.
      hasTVPreferredFocus={isPreferred && focus === 'never'}
      tvParallaxProperties={{ enabled: false }}
      onPress={() => onPress?.()}
      onFocus={handleFocus}
      onBlur={() => setFocus('blurred')}
      style={style}
    >
      <Animated.View style={[styles.content, { transform: [{ scale }] }]}>
        {typeof children === 'function' ? children(isHighlighted) : children}
        <Animated.View
          testID="focus-ring"
          style={[styles.ring, { borderRadius, opacity: highlight }]}
        />
      </Animated.View>
    </Pressable>
  );
}

const useStyles = createScaledStyles({
  content: { flexGrow: 1 },
  ring: {
    position: 'absolute',
    inset: -RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: BOARD_COLORS.text,
    pointerEvents: 'none',
  },
});
