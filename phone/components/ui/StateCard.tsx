import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { IconName } from '@mantel/common/components/Icon';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconBadge } from './IconBadge';

interface StateCardProps {
  icon: IconName;
  title: string;
  text: string;
  action?: { label: string; onPress(): void };
}

/** An empty, denied or error state: what happened, and the action that resolves it. */
export function StateCard({ icon, title, text, action }: StateCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.message}>
        <IconBadge name={icon} size={64} />
        <AppText variant="title" role="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText tone="secondaryText" style={styles.text}>
          {text}
        </AppText>
      </View>
      {action && <AppButton {...action} />}
    </Card>
  );
}

export function LoadingCard({ text }: { text: string }) {
  return (
    <Card style={styles.loadingCard}>
      <ActivityIndicator size={32} />
      <AppText tone="secondaryText" style={styles.text}>
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 22, paddingTop: 28, gap: 20 },
  loadingCard: { paddingVertical: 48 },
  message: { alignItems: 'center', gap: 6 },
  title: { marginTop: 10, textAlign: 'center' },
  text: { textAlign: 'center' },
});
