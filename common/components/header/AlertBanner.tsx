import { View } from 'react-native';
import type { Alert, AlertKind } from '../../board/alerts';
import { BOARD_COLORS } from '../../constants/boardColors';
import { ALERT_HEIGHT, TILE_RADIUS } from '../../constants/boardMetrics';
import { createScaledStyles } from '../../hooks/useScale';
import { BoardIcon } from '../BoardIcon';
import { BoardText } from '../BoardText';
import type { IconName } from '../Icon';

const ALERT_ICONS: Record<AlertKind, IconName> = {
  jammed: 'warning',
  unlocked: 'lock-open',
  open: 'door-open',
};

interface AlertBannerProps {
  alert: Alert;
  backgroundColor?: string;
}

export function AlertBanner({ alert, backgroundColor = BOARD_COLORS.alert }: AlertBannerProps) {
  const styles = useStyles();
  return (
    <View role="alert" testID="alert-banner" style={[styles.banner, { backgroundColor }]}>
      <BoardIcon name={ALERT_ICONS[alert.kind]} size={34} color={BOARD_COLORS.textOnAlert} />
      <BoardText size="lead" weight="semibold" style={styles.title}>
        {alert.title}
      </BoardText>
      <BoardText weight="medium" style={styles.detail}>
        {alert.detail}
      </BoardText>
    </View>
  );
}

const useStyles = createScaledStyles({
  banner: {
    height: ALERT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 26,
    borderRadius: TILE_RADIUS,
  },
  title: { flex: 1, color: BOARD_COLORS.textOnAlert },
  detail: { maxWidth: 440, color: BOARD_COLORS.textOnAlert },
});
