import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '@mantel/common/components/Logo';
import { useColors } from '@/hooks/useColors';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ScreenFrame, ScrollContent } from '../ui/Screen';
import { DoodlePattern } from './DoodlePattern';

interface AuthScreenProps {
  subtitle: string;
  /** The button under the card, which leads to another account screen. */
  alternative: { label: string; onPress(): void };
  children: ReactNode;
}

export function AuthScreen({ subtitle, alternative, children }: AuthScreenProps) {
  const colors = useColors();
  return (
    <ScreenFrame backdrop={<DoodlePattern />}>
      <ScrollContent>
        <View style={styles.column}>
          <View style={styles.brand}>
            <Logo size={104} color={colors.text} />
            <AppText variant="brand" role="heading">
              Mantel
            </AppText>
            <AppText tone="secondaryText" style={styles.subtitle}>
              {subtitle}
            </AppText>
          </View>
          <Card style={styles.card}>{children}</Card>
          <AppButton variant="plain" {...alternative} />
        </View>
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, margin: 'auto', gap: 16, paddingVertical: 12 },
  brand: { alignItems: 'center', marginBottom: 12 },
  subtitle: { textAlign: 'center' },
  card: { padding: 22 },
});
