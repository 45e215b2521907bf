import { BoardText } from '@mantel/common/components/BoardText';
import { BOARD_COLORS } from '@mantel/common/constants/boardColors';

export function ErrorText({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <BoardText
      role="alert"
      size="label"
      weight="medium"
      numberOfLines={3}
      style={{ color: BOARD_COLORS.overdue }}
    >
      {message}
    </BoardText>
  );
}
