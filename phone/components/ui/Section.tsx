import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  footnote?: string;
  children?: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
      {footnote && (
        <AppText variant="caption" tone="secondaryText" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 4 },
  title: { marginHorizontal: 4, marginBottom: 6 },
  footnote: { marginHorizontal: 4, marginTop: 8 },
});
