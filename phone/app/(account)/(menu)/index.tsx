import { router, type Href } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@mantel/common/components/Icon';
import { useLocale } from '@mantel/common/hooks/useLocale';
import { EditorScreen } from '@/components/EditorScreen';
import { BoardPreview } from '@/components/preview/BoardPreview';
import {
  summarizeCalendars,
  summarizeDevices,
  summarizeFormats,
  summarizeNightMode,
  summarizePanels,
  summarizeReminders,
  summarizeWallpaper,
} from '@/components/setup/sectionSummaries';
import { SourceNotices } from '@/components/setup/SourceNotices';
import { SyncRow } from '@/components/setup/SyncRow';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/Row';
import { useDeviceCalendars } from '@/hooks/useDeviceCalendars';
import { useConfig } from '@/hooks/useSession';

interface SectionRowProps {
  href: Href;
  icon: IconName;
  title: string;
  subtitle: string;
}

function SectionRow({ href, ...rowProps }: SectionRowProps) {
  return <LinkRow {...rowProps} onPress={() => router.navigate(href)} />;
}

export default function BoardSetupScreen() {
  const config = useConfig();
  const locale = useLocale();
  const { data: reminderLists = [] } = useDeviceCalendars('reminder');
  const listTitles = reminderLists
    .filter(({ id }) => config.reminderListIds.includes(id))
    .map(({ title }) => title);

  return (
    <EditorScreen
      button="menu"
      preview={
        <ListCard>
          <View>
            <BoardPreview isRounded={false} />
            <SyncRow onPress={() => router.navigate('/sync-status')} />
          </View>
        </ListCard>
      }
    >
      <SourceNotices />
      <AppText variant="heading" role="heading" style={styles.heading}>
        Board Setup
      </AppText>
      <ListCard>
        <SectionRow
          href="/calendars"
          icon="calendar"
          title="Calendars"
          subtitle={summarizeCalendars(config)}
        />
        <SectionRow
          href="/reminders"
          icon="checkmark-done"
          title="Reminders"
          subtitle={summarizeReminders(config, listTitles)}
        />
        <SectionRow href="/panels" icon="grid" title="Panels" subtitle={summarizePanels(config)} />
        <SectionRow
          href="/wallpaper"
          icon="image"
          title="Wallpaper"
          subtitle={summarizeWallpaper(config)}
        />
        <SectionRow
          href="/home-devices"
          icon="home"
          title="Home devices"
          subtitle={summarizeDevices(config)}
        />
        <SectionRow
          href="/night-mode"
          icon="moon"
          title="Night mode"
          subtitle={summarizeNightMode(config, locale)}
        />
        <SectionRow
          href="/formats"
          icon="time"
          title="Clock and units"
          subtitle={summarizeFormats(config)}
        />
      </ListCard>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  heading: {
    fontSize: 24,
    textTransform: 'uppercase',
    marginTop: 6,
    marginBottom: -4,
    marginHorizontal: 4,
  },
});
