import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { PAGE_MARGIN, RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useColors';

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card with padding, for a form or free content. */
export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...viewProps} />;
}

/** A card whose children are rows, with dividers between them. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  padded: { padding: PAGE_MARGIN, gap: 14 },
  divider: { height: 1, backgroundColor: colors.divider },
}));
