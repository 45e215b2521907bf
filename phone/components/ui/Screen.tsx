import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, MIN_TABLET_WIDTH, PAGE_MARGIN } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useColors';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const MIN_HEIGHT_FOR_PINNED_PREVIEW = 760;

export const CONTENT_STYLE = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  padding: PAGE_MARGIN,
  paddingTop: 2,
} as const;

/** Keeps `children` clear of the system bars and the keyboard. */
export function ScreenFrame({ backdrop, children }: { backdrop?: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {backdrop}
      <SafeAreaView style={styles.fill}>{children}</SafeAreaView>
    </KeyboardAvoidingView>
  );
}

export function ScrollContent({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

export interface ScreenProps extends ScreenHeaderProps {
  /** Above the content on a phone, and beside it on a tablet. */
  preview?: ReactNode;
  /** Keeps the preview in view while the content scrolls, on a phone that is tall enough. */
  pinsPreview?: boolean;
  children: ReactNode;
}

export function Screen({ preview, pinsPreview = false, children, ...headerProps }: ScreenProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isSplit = width >= MIN_TABLET_WIDTH && preview !== undefined;
  const isPinned = !isSplit && pinsPreview && height >= MIN_HEIGHT_FOR_PINNED_PREVIEW;
  return (
    <ScreenFrame>
      <ScreenHeader {...headerProps} />
      {isPinned && <View style={styles.pinnedPreview}>{preview}</View>}
      <View style={styles.columns}>
        {isSplit && <View style={styles.previewColumn}>{preview}</View>}
        <ScrollContent>
          {!isSplit && !isPinned && preview}
          {children}
        </ScrollContent>
      </View>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { ...CONTENT_STYLE, flexGrow: 1, gap: 14 },
  columns: { flex: 1, flexDirection: 'row' },
  pinnedPreview: { ...CONTENT_STYLE, gap: 8, paddingBottom: 12 },
  previewColumn: { flex: 1.25, gap: 14, paddingTop: 2, paddingLeft: PAGE_MARGIN },
}));
