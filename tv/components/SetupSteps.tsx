import { View } from 'react-native';
import { BoardIcon } from '@mantel/common/components/BoardIcon';
import { BoardText } from '@mantel/common/components/BoardText';
import type { IconName } from '@mantel/common/components/Icon';
import { Panel } from '@mantel/common/components/Panel';
import { BOARD_COLORS } from '@mantel/common/constants/boardColors';
import { createScaledStyles } from '@mantel/common/hooks/useScale';

/** `email` is the account that the TV is signed in to, if any. */
export function SetupSteps({ email }: { email?: string }) {
  const styles = useStyles();
  const steps: { icon: IconName; text: string }[] = [
    { icon: 'phone-portrait-outline', text: 'Open Mantel on your phone' },
    {
      icon: 'person-circle-outline',
      text: email ? `Sign in as ${email}` : 'Use the same account on this TV',
    },
    { icon: 'calendar-outline', text: 'Choose what the board shows' },
  ];
  return (
    <View style={styles.steps}>
      {steps.map(({ icon, text }, index) => (
        <Panel key={icon} style={styles.step}>
          <View style={styles.stepHeader}>
            <BoardIcon name={icon} size={58} color={BOARD_COLORS.accent} />
            <BoardText isSecondary>Step {index + 1}</BoardText>
          </View>
          <BoardText size="lead" weight="medium" numberOfLines={3}>
            {text}
          </BoardText>
        </Panel>
      ))}
    </View>
  );
}

const useStyles = createScaledStyles({
  steps: { flexDirection: 'row', gap: 24 },
  step: { width: 420, paddingHorizontal: 32, paddingVertical: 30, gap: 28 },
  stepHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
