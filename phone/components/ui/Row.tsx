import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { Icon, type IconName } from '@mantel/common/components/Icon';
import { createThemedStyles, useColors } from '@/hooks/useColors';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { Toggle } from './Toggle';

export const ROW_HEIGHT = 58;

interface RowProps extends Omit<PressableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  isSubtitleError?: boolean;
  icon?: IconName;
  /** Takes the place of `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A row of a `ListCard`. With `onPress`, the whole row is one control. */
export function Row({
  title,
  subtitle,
  isSubtitleError,
  icon,
  leading,
  trailing,
  ...pressableProps
}: RowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <IconBadge name={icon} /> : leading}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {subtitle ? (
          <AppText
            variant={isSubtitleError ? 'smallLabel' : 'caption'}
            tone={isSubtitleError ? 'error' : 'secondaryText'}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!pressableProps.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}

export function LinkRow(rowProps: RowProps) {
  const colors = useColors();
  return (
    <Row
      trailing={<Icon name="chevron-forward" size={20} color={colors.secondaryText} />}
      {...rowProps}
    />
  );
}

interface ChoiceRowProps extends RowProps {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckRow({ isChecked, onChange, ...rowProps }: ChoiceRowProps) {
  const colors = useColors();
  return (
    <Row
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={26}
          color={isChecked ? colors.primary : colors.secondaryText}
        />
      }
      {...rowProps}
    />
  );
}

export function SwitchRow({ isChecked, onChange, ...rowProps }: ChoiceRowProps) {
  return (
    <Row
      role="switch"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={<Toggle isOn={isChecked} />}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.divider },
  text: { flex: 1, paddingVertical: 9 },
}));
