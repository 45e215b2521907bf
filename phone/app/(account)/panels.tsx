import { PANELS } from '@mantel/common/constants/panels';
import { EditorScreen } from '@/components/EditorScreen';
import { PanelOrderList } from '@/components/PanelOrderList';
import { BoardPreview } from '@/components/preview/BoardPreview';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Row, SwitchRow } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useConfig, useSession } from '@/hooks/useSession';

export default function PanelsScreen() {
  const { sync } = useSession();
  const { panels } = useConfig();
  return (
    <EditorScreen title="Panels" preview={<BoardPreview />}>
      <Section title="Left column">
        <ListCard>
          <Row
            icon="time"
            title="Clock"
            trailing={
              <AppText variant="caption" tone="secondaryText">
                Always on
              </AppText>
            }
          />
          <SwitchRow
            {...PANELS.agenda}
            isChecked={panels.agenda}
            onChange={(agenda) => sync.editConfig({ panels: { agenda } })}
          />
        </ListCard>
      </Section>
      <Section title="Right column · drag to reorder">
        <PanelOrderList />
      </Section>
    </EditorScreen>
  );
}
