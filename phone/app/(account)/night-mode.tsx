import { EditorScreen } from '@/components/EditorScreen';
import { NightPreview } from '@/components/preview/NightPreview';
import { ListCard } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { Row, SwitchRow } from '@/components/ui/Row';
import { useServices } from '@/hooks/useServices';
import { useConfig, useSession } from '@/hooks/useSession';

export default function NightModeScreen() {
  const { TimePicker } = useServices();
  const { sync } = useSession();
  const { enabled, startTime, endTime } = useConfig().nightMode;

  return (
    <EditorScreen title="Night mode" preview={<NightPreview />}>
      <ListCard>
        <SwitchRow
          icon="moon"
          title="Night mode"
          subtitle="A dim clock on black"
          isChecked={enabled}
          onChange={(isOn) => sync.editConfig({ nightMode: { enabled: isOn } })}
        />
        {enabled && (
          <Row
            title="Starts"
            trailing={
              <TimePicker
                label="Start time"
                time={startTime}
                onChange={(time) => sync.editConfig({ nightMode: { startTime: time } })}
              />
            }
          />
        )}
        {enabled && (
          <Row
            title="Ends"
            subtitle={startTime === endTime ? 'Choose a different time from the start' : undefined}
            isSubtitleError
            trailing={
              <TimePicker
                label="End time"
                time={endTime}
                onChange={(time) => sync.editConfig({ nightMode: { endTime: time } })}
              />
            }
          />
        )}
      </ListCard>
      <Hint
        icon="lock-closed"
        text="Lock and door alerts still show. Any key on the remote brings the board back for a minute."
      />
    </EditorScreen>
  );
}
