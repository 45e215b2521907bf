import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BoardIcon } from '@mantel/common/components/BoardIcon';
import { BoardText } from '@mantel/common/components/BoardText';
import type { IconName } from '@mantel/common/components/Icon';
import { BOARD_COLORS } from '@mantel/common/constants/boardColors';
import { createScaledStyles } from '@mantel/common/hooks/useScale';

interface InfoRowProps {
  icon: IconName;
  label: string;
  value: string;
  /** A button that changes the value. */
  children?: ReactNode;
}

export function InfoRow({ icon, label, value, children }: InfoRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <BoardIcon name={icon} size={44} color={BOARD_COLORS.accent} />
      <View style={styles.text}>
        <BoardText size="label" isSecondary>
          {label}
        </BoardText>
        <BoardText size="lead" weight="medium" numberOfLines={3}>
          {value}
        </BoardText>
      </View>
      {children}
    </View>
  );
}

const useStyles = createScaledStyles({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 28,
    paddingVertical: 26,
    borderTopWidth: 1,
    borderTopColor: BOARD_COLORS.divider,
  },
  text: { flex: 1, gap: 2 },
});
