import type { PanelKey } from '../board/config';
import type { IconName } from '../components/Icon';

export const PANELS: Record<PanelKey, { title: string; icon: IconName }> = {
  agenda: { title: 'Agenda', icon: 'calendar' },
  reminders: { title: 'Reminders', icon: 'checkmark-done' },
  weather: { title: 'Weather', icon: 'partly-sunny' },
  cameras: { title: 'Cameras', icon: 'videocam' },
  home: { title: 'Home', icon: 'home' },
};
