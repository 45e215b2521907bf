import { EditorScreen } from '@/components/EditorScreen';
import { BoardPreview } from '@/components/preview/BoardPreview';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useConfig, useSession } from '@/hooks/useSession';

export default function FormatsScreen() {
  const { sync } = useSession();
  const config = useConfig();
  return (
    <EditorScreen title="Clock and units" preview={<BoardPreview />}>
      <Section title="Clock">
        <SegmentedControl
          label="Clock"
          options={[
            { value: 'auto', label: 'Automatic' },
            { value: '12h', label: '12-hour' },
            { value: '24h', label: '24-hour' },
          ]}
          value={config.clockFormat}
          onChange={(clockFormat) => sync.editConfig({ clockFormat })}
        />
      </Section>
      <Section title="Temperature">
        <SegmentedControl
          label="Temperature"
          options={[
            { value: 'auto', label: 'Automatic' },
            { value: 'celsius', label: '°C' },
            { value: 'fahrenheit', label: '°F' },
          ]}
          value={config.temperatureUnit}
          onChange={(temperatureUnit) => sync.editConfig({ temperatureUnit })}
        />
      </Section>
      <Hint
        icon="tv-outline"
        text="Automatic follows the language and region that are set on the TV."
      />
    </EditorScreen>
  );
}
