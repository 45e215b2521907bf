import { StyleSheet } from 'react-native';
import { NightView } from '@mantel/common/components/NightView';
import { useAlert } from '@/hooks/useAlert';
import { useBoard } from '@/hooks/useBoard';
import { Focusable } from '../controls/Focusable';
import { FocusRingContext } from '../controls/focusContexts';

/** One control without a ring, because Android TV sends keys only while a view has focus. */
export function NightBoard() {
  const { config, schedule, nowMs, locale } = useBoard();
  const alert = useAlert(config.accessoryIds);
  return (
    <FocusRingContext value={false}>
      <Focusable label="Show the board" radius={0} isPreferred style={StyleSheet.absoluteFill}>
        <NightView nowMs={nowMs} locale={locale} schedule={schedule} alert={alert} />
      </Focusable>
    </FocusRingContext>
  );
}
