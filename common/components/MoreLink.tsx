import { createScaledStyles } from '../hooks/useScale';
import { useBoardSlots, type BoardDestination } from './boardSlots';
import { BoardText } from './BoardText';

const HEIGHT = 40;
const PADDING = 16;

/** A "+N more" caption that opens a panel's full list. */
export function MoreLink({ label, destination }: { label: string; destination: BoardDestination }) {
  const styles = useStyles();
  const { Link } = useBoardSlots();
  return (
    <Link destination={destination} label={label} radius={HEIGHT / 2} style={styles.link}>
      <BoardText size="caption" isSecondary style={styles.text}>
        {label}
      </BoardText>
    </Link>
  );
}

const useStyles = createScaledStyles({
  link: { marginRight: -PADDING },
  text: { lineHeight: HEIGHT, paddingHorizontal: PADDING },
});
