import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BoardIcon } from '@mantel/common/components/BoardIcon';
import { BoardText } from '@mantel/common/components/BoardText';
import type { IconName } from '@mantel/common/components/Icon';
import { Panel } from '@mantel/common/components/Panel';
import { BOARD_COLORS } from '@mantel/common/constants/boardColors';
import { createScaledStyles } from '@mantel/common/hooks/useScale';

interface FormLayoutProps {
  icon: IconName;
  heading: string;
  explanation: string;
  children: ReactNode;
}

/** An explanation beside a form, which stays high on the screen, clear of the keyboard. */
export function FormLayout({ icon, heading, explanation, children }: FormLayoutProps) {
  const styles = useStyles();
  return (
    <View style={styles.layout}>
      <View style={styles.explanation}>
        <BoardIcon name={icon} size={96} color={BOARD_COLORS.accent} />
        <BoardText size="date" weight="semibold" numberOfLines={2}>
          {heading}
        </BoardText>
        <BoardText size="lead" isSecondary numberOfLines={6}>
          {explanation}
        </BoardText>
      </View>
      <Panel style={styles.form}>{children}</Panel>
    </View>
  );
}

const useStyles = createScaledStyles({
  layout: { flexDirection: 'row', alignItems: 'flex-start', gap: 140, marginTop: 72 },
  explanation: { flex: 1, gap: 24, paddingTop: 40 },
  form: { width: 860, padding: 56, gap: 32 },
});
