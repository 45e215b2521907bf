import { router, useNavigation } from 'expo-router';
import type { DrawerNavigationProp } from 'expo-router/drawer';
import { StyleSheet, View } from 'react-native';
import { Logo } from '@mantel/common/components/Logo';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { IconButton } from './AppButton';
import { AppText } from './AppText';

export interface ScreenHeaderProps {
  /** Without a title, the header shows the logo. */
  title?: string;
  button?: 'back' | 'menu';
}

/** A screen that a link has opened has none before it. */
function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader({ title, button = 'back' }: ScreenHeaderProps) {
  const colors = useColors();
  const navigation = useNavigation<DrawerNavigationProp<Record<string, undefined>>>();
  return (
    <View style={styles.header}>
      {button === 'menu' ? (
        <IconButton icon="menu" label="Open menu" onPress={() => navigation.openDrawer()} />
      ) : (
        <IconButton icon="chevron-back" label="Back" onPress={closeScreen} />
      )}
      <View style={styles.title}>
        {title === undefined && <Logo size={34} color={colors.text} />}
        <AppText variant={title ? 'title' : 'heading'} role="heading" numberOfLines={1}>
          {title ?? 'Mantel'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8 },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    marginRight: MIN_TOUCH_SIZE,
  },
});
