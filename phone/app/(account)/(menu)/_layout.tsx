import { Drawer } from 'expo-router/drawer';
import { SideMenu } from '@/components/SideMenu';
import { useColors } from '@/hooks/useColors';

const MENU_WIDTH = 280;

export default function MenuLayout() {
  const colors = useColors();
  return (
    <Drawer
      drawerContent={(drawerProps) => <SideMenu {...drawerProps} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayColor: colors.backdrop,
        drawerStyle: {
          width: MENU_WIDTH,
          borderTopRightRadius: 0,
          borderBottomRightRadius: 0,
          backgroundColor: colors.menu,
        },
      }}
    />
  );
}
