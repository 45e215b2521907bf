import { memo } from 'react';
import { MAX_TIME_LENGTH } from '../../board/formatting';
import { STATUS_BUTTON_SIZE } from '../../constants/boardMetrics';
import { createScaledStyles } from '../../hooks/useScale';
import { BoardIcon } from '../BoardIcon';
import { useBoardSlots } from '../boardSlots';
import { BoardText } from '../BoardText';
import { Panel } from '../Panel';

interface StatusButtonProps {
  /** The formatted time at which the TV went offline. */
  offlineSince: string | null;
}

/** A time with its day takes a second line, which keeps the button clear of the widest clock. */
function formatNotice(offlineSince: string): string {
  return ['Offline since', offlineSince].join(offlineSince.length > MAX_TIME_LENGTH ? '\n' : ' ');
}

/** Opens the status overlay, and widens into the offline notice. */
export const StatusButton = memo(function StatusButton({ offlineSince }: StatusButtonProps) {
  const styles = useStyles();
  const { Link } = useBoardSlots();
  const notice = offlineSince && formatNotice(offlineSince);
  return (
    <Link
      destination={{ screen: 'status' }}
      label={notice ? `Status: ${notice}` : 'Status'}
      radius={STATUS_BUTTON_SIZE / 2}
    >
      <Panel style={[styles.button, notice !== null && styles.notice]}>
        <BoardIcon name={notice ? 'cloud-offline' : 'ellipsis-horizontal'} size={28} />
        {notice && (
          <BoardText size="caption" numberOfLines={2}>
            {notice}
          </BoardText>
        )}
      </Panel>
    </Link>
  );
});

const useStyles = createScaledStyles({
  button: {
    minWidth: STATUS_BUTTON_SIZE,
    minHeight: STATUS_BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: STATUS_BUTTON_SIZE / 2,
  },
  notice: { gap: 10, paddingHorizontal: 20, paddingVertical: 10 },
});
