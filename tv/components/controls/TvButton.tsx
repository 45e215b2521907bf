import { View } from 'react-native';
import { BoardIcon } from '@mantel/common/components/BoardIcon';
import { BoardText } from '@mantel/common/components/BoardText';
import type { IconName } from '@mantel/common/components/Icon';
import { BOARD_COLORS } from '@mantel/common/constants/boardColors';
import { createScaledStyles } from '@mantel/common/hooks/useScale';
import { Focusable, type FocusableProps } from './Focusable';

const HEIGHT = 68;

type TvButtonProps = Pick<FocusableProps, 'label' | 'isPreferred' | 'style' | 'onPress'> & {
  icon?: IconName;
};

export function TvButton({ icon, ...focusableProps }: TvButtonProps) {
  const styles = useStyles();
  return (
    <Focusable radius={HEIGHT / 2} {...focusableProps}>
      {(isHighlighted) => {
        const color = isHighlighted ? BOARD_COLORS.textOnLight : BOARD_COLORS.text;
        return (
          <View style={[styles.button, isHighlighted && styles.highlighted]}>
            {icon && <BoardIcon name={icon} size={30} color={color} />}
            <BoardText size="title" weight="semibold" style={[styles.label, { color }]}>
              {focusableProps.label}
            </BoardText>
          </View>
        );
      }}
    </Focusable>
  );
}

const useStyles = createScaledStyles({
  button: {
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
    paddingHorizontal: 40,
    borderRadius: HEIGHT / 2,
    backgroundColor: BOARD_COLORS.fill,
  },
  highlighted: { backgroundColor: BOARD_COLORS.text },
  label: { flexShrink: 1 },
});
