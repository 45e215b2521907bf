import { buildSchedule } from '@mantel/common/board/schedule';
import { NightView } from '@mantel/common/components/NightView';
import { useLocale } from '@mantel/common/hooks/useLocale';
import { useMinuteClock } from '@mantel/common/hooks/useMinuteClock';
import { useConfig, useSetting } from '@/hooks/useSession';
import { PreviewFrame } from './PreviewFrame';

export function NightPreview() {
  const schedule = buildSchedule(useConfig(), useSetting('snapshot'));
  const nowMs = useMinuteClock();
  const locale = useLocale();
  return (
    <PreviewFrame label="Preview of your board at night">
      <NightView nowMs={nowMs} locale={locale} schedule={schedule} alert={null} />
    </PreviewFrame>
  );
}
