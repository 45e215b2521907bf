import { View } from 'react-native';
import { Icon, type IconName } from '@mantel/common/components/Icon';
import { createThemedStyles, useColors } from '@/hooks/useColors';

export function IconBadge({ name, size = 36 }: { name: IconName; size?: number }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.badge, { width: size, height: size, borderRadius: size * 0.28 }]}>
      <Icon name={name} size={Math.round(size * 0.56)} color={colors.primary} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
}));
