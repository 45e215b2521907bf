import { StyleSheet, View } from 'react-native';
import { Logo } from '@mantel/common/components/Logo';
import { PermissionList } from '@/components/permissions/PermissionList';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { ScreenFrame, ScrollContent } from '@/components/ui/Screen';
import { useColors } from '@/hooks/useColors';
import { useSession } from '@/hooks/useSession';

export default function WelcomeScreen() {
  const colors = useColors();
  const { preferences } = useSession();
  return (
    <ScreenFrame>
      <ScrollContent>
        <View style={styles.introduction}>
          <Logo size={56} color={colors.text} />
          <AppText variant="headline" role="heading">
            Let’s fill your board
          </AppText>
          <AppText tone="secondaryText">
            Sign in to the same account on your TV. Only what you choose here is shared with it.
          </AppText>
        </View>
        <PermissionList />
        <View style={styles.footer}>
          <AppButton
            label="Continue"
            onPress={() => preferences.setState({ hasCompletedWelcome: true })}
          />
        </View>
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 6, marginTop: 32, marginBottom: 6, marginHorizontal: 4 },
  footer: { marginTop: 'auto' },
});
