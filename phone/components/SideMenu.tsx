import type { DrawerContentComponentProps } from 'expo-router/drawer';
import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@mantel/common/components/Icon';
import { Logo } from '@mantel/common/components/Logo';
import { createThemedStyles, useColors } from '@/hooks/useColors';
import { useSession } from '@/hooks/useSession';
import { SignOutDialog } from './SignOutDialog';
import { AppText } from './ui/AppText';

const MENU_ITEMS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Board setup', icon: 'tv-outline' },
  { routeName: 'sync-status', label: 'Sync status', icon: 'sync-outline' },
  { routeName: 'homes', label: 'Homes', icon: 'home-outline' },
  { routeName: 'permissions', label: 'Permissions', icon: 'shield-checkmark-outline' },
  { routeName: 'account', label: 'Account', icon: 'person-outline' },
];

interface MenuItemProps {
  label: string;
  icon: IconName;
  tone?: 'onMenu' | 'menuDanger';
  isSelected?: boolean;
  onPress(): void;
}

function MenuItem({ label, icon, tone = 'onMenu', isSelected, onPress }: MenuItemProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Pressable
      role="menuitem"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.item, (pressed || isSelected) && styles.selectedItem]}
    >
      <Icon name={icon} size={22} color={colors[tone]} />
      <AppText variant={isSelected ? 'label' : 'body'} tone={tone}>
        {label}
      </AppText>
    </Pressable>
  );
}

export function SideMenu({ state, navigation }: DrawerContentComponentProps) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { account } = useSession();
  const [isSigningOut, setIsSigningOut] = useState(false);

  function openRoute(routeName: string): void {
    navigation.navigate(routeName);
    navigation.closeDrawer();
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.menu, { paddingBottom: insets.bottom }]}
    >
      <View style={[styles.header, { paddingTop: insets.top + 24 }]}>
        <Logo size={48} color={colors.onMenu} />
        <AppText variant="heading" tone="onMenu">
          Mantel
        </AppText>
        <AppText variant="caption" tone="onMenu">
          {account.email}
        </AppText>
      </View>
      {MENU_ITEMS.map(({ routeName, ...item }) => (
        <MenuItem
          key={routeName}
          {...item}
          isSelected={state.routes[state.index]?.name === routeName}
          onPress={() => openRoute(routeName)}
        />
      ))}
      <View style={styles.footer}>
        <MenuItem
          label="Sign out"
          icon="log-out-outline"
          tone="menuDanger"
          onPress={() => setIsSigningOut(true)}
        />
      </View>
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  menu: { flexGrow: 1 },
  header: { padding: 20, backgroundColor: colors.menuHeader },
  item: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 20,
  },
  selectedItem: { backgroundColor: colors.menuSelection },
  footer: { marginTop: 'auto', paddingVertical: 20 },
}));
