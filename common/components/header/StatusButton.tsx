import { memo } from 'react';
import { createScaledStyles } from '../../hooks/useScale';
import { BoardIcon } from '../BoardIcon';
import { useBoardSlots } from '../boardSlots';
import { BoardText } from '../BoardText';
import { Panel } from '../Panel';

const SIZE = 60;

interface StatusButtonProps {
  /** The formatted time at which the TV went offline. */
  offlineSince: string | null;
}

/** Opens the status overlay, and widens into the offline notice. */
export const StatusButton = memo(function StatusButton({ offlineSince }: StatusButtonProps) {
  const styles = useStyles();
  const { Link } = useBoardSlots();
  const notice = offlineSince && `Offline since ${offlineSince.replaceAll(' ', '\u00a0')}`;
  return (
    <Link
      destination={{ screen: 'status' }}
      label={notice ? `Status: ${notice}` : 'Status'}
      radius={SIZE / 2}
    >
      <Panel style={[styles.button, notice !== null && styles.notice]}>
        <BoardIcon name={notice ? 'cloud-offline' : 'ellipsis-horizontal'} size={28} />
        {notice && (
          <BoardText size="caption" numberOfLines={2} style={styles.text}>
            {notice}
          </BoardText>
        )}
      </Panel>
    </Link>
  );
});

const useStyles = createScaledStyles({
  button: {
    minWidth: SIZE,
    minHeight: SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
  },
  // With a weekday the text wraps, and stays clear of the widest clock.
  notice: { maxWidth: 316, gap: 10, paddingHorizontal: 20, paddingVertical: 10 },
  text: { flexShrink: 1 },
});
