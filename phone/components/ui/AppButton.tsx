import { Pressable, View } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from '@mantel/common/components/Icon';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { createThemedStyles, useColors } from '@/hooks/useColors';
import { AppText } from './AppText';

const VARIANT_COLORS = {
  primary: { background: 'primary', text: 'onPrimary' },
  plain: { background: 'surface', text: 'primary' },
  danger: { background: 'surface', text: 'error' },
  destructive: { background: 'error', text: 'onPrimary' },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
}

interface AppButtonProps extends ButtonProps {
  variant?: keyof typeof VARIANT_COLORS;
  isBusy?: boolean;
}

/** Unlike Paper's Button, its label wraps at large text sizes. */
export function AppButton({ label, variant = 'primary', isBusy = false, onPress }: AppButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const { background, text } = VARIANT_COLORS[variant];
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      <View style={styles.buttonContent}>
        {isBusy && <ActivityIndicator size={18} color={colors[text]} />}
        <AppText variant="label" tone={text} style={styles.buttonLabel}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

/** A row's action. `subject` completes the label for screen readers. */
export function PillButton({ label, subject, onPress }: ButtonProps & { subject: string }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={`${label} ${subject}`}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.faded]}
    >
      <View style={styles.pill}>
        <AppText variant="smallLabel" tone="onPrimary" style={styles.pillLabel}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

interface IconButtonProps extends ButtonProps {
  icon: IconName;
  isTinted?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, isTinted, isDisabled, onPress }: IconButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.touchTarget,
        isTinted && styles.tinted,
        (pressed || isDisabled) && styles.faded,
      ]}
    >
      <Icon name={icon} size={24} color={isTinted ? colors.primary : colors.text} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { borderRadius: RADII.control },
  buttonContent: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 18,
    paddingVertical: 8,
  },
  buttonLabel: { flexShrink: 1, textAlign: 'center' },
  touchTarget: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: { borderRadius: RADII.control, backgroundColor: colors.primaryContainer },
  faded: { opacity: 0.45 },
  pill: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  pillLabel: { fontSize: 14 },
}));
