import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@mantel/common/components/Icon';
import { useColors } from '@/hooks/useColors';
import { AppText } from './AppText';

export function Hint({ icon, text }: { icon: IconName; text: string }) {
  const colors = useColors();
  return (
    <View style={styles.hint}>
      <Icon name={icon} size={22} color={colors.secondaryText} />
      <AppText variant="caption" tone="secondaryText" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: 6,
    marginVertical: 4,
  },
  text: { flex: 1 },
});
