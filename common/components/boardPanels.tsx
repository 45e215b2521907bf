import type { ReactNode } from 'react';
import type { PanelKey } from '../board/config';
import { listEnabledPanels, type Frame } from '../board/layout/boardLayout';
import {
  getRemindersPanelSize,
  getTilePanelSize,
  MESSAGE_PANEL_SIZE,
  WEATHER_PANEL_SIZE,
  type PanelSize,
} from '../board/layout/panelSizes';
import { TILE_SHAPES } from '../board/layout/tileGrid';
import { buildReminderRows } from '../board/reminders';
import { isDateSynced } from '../board/schedule';
import { getZonedDate } from '../board/zonedTime';
import { AgendaPanel } from './agenda/AgendaPanel';
import type { BoardContent } from './boardContent';
import { TilePanel } from './home/TilePanel';
import { MessagePanel, type PanelMessage } from './MessagePanel';
import { RemindersPanel } from './reminders/RemindersPanel';
import { WeatherPanel } from './weather/WeatherPanel';

/** A panel before layout: the size that it asks for, and its view for the frame that it gets. */
export interface BoardPanel {
  key: PanelKey;
  size: PanelSize;
  renderPanel(frame: Frame): ReactNode;
}

function createMessagePanel(key: PanelKey, message: PanelMessage): BoardPanel {
  return {
    key,
    size: MESSAGE_PANEL_SIZE,
    renderPanel: ({ height }) => <MessagePanel panelKey={key} message={message} height={height} />,
  };
}

function createUnselectedPanel(key: PanelKey, itemName: string): BoardPanel {
  const hint = `Choose ${itemName} on your phone`;
  return createMessagePanel(key, { text: 'Nothing selected', hint });
}

function createAgendaPanel({ config, schedule, nowMs, locale }: BoardContent): BoardPanel {
  if (config.calendarIds.length === 0) return createUnselectedPanel('agenda', 'calendars');
  return {
    key: 'agenda',
    // The agenda never shares a column with another panel.
    size: MESSAGE_PANEL_SIZE,
    renderPanel: ({ height }) => (
      <AgendaPanel
        schedule={schedule}
        daysToShow={config.daysToShow}
        nowMs={nowMs}
        locale={locale}
        height={height}
      />
    ),
  };
}

function createRemindersPanel({ config, schedule, nowMs, locale }: BoardContent): BoardPanel {
  const key = 'reminders';
  if (config.reminderListIds.length === 0) return createUnselectedPanel(key, 'reminder lists');

  const rows = buildReminderRows(schedule.reminders, config.daysToShow, nowMs, locale);
  if (rows.length === 0) {
    const isSynced = isDateSynced(schedule, getZonedDate(nowMs, locale.timeZone));
    return createMessagePanel(key, { text: isSynced ? 'Nothing due' : 'Not synced yet' });
  }
  return {
    key,
    size: getRemindersPanelSize(rows.length),
    renderPanel: ({ height }) => <RemindersPanel rows={rows} height={height} />,
  };
}

function createWeatherPanel({ weather }: BoardContent): BoardPanel {
  if ('text' in weather) return createMessagePanel('weather', weather);
  return {
    key: 'weather',
    size: WEATHER_PANEL_SIZE,
    renderPanel: ({ height }) => <WeatherPanel {...weather} height={height} />,
  };
}

function createTilePanel(key: 'cameras' | 'home', content: BoardContent): BoardPanel {
  const tiles = content[key];
  if ('text' in tiles) return createMessagePanel(key, tiles);
  if (tiles.deviceIds.length === 0) {
    return createUnselectedPanel(key, key === 'home' ? 'accessories' : 'cameras');
  }
  return {
    key,
    size: getTilePanelSize(tiles.deviceIds.length, TILE_SHAPES[key]),
    renderPanel: ({ width, height }) => (
      <TilePanel panelKey={key} {...tiles} width={width} height={height} />
    ),
  };
}

const PANEL_FACTORIES: Record<PanelKey, (content: BoardContent) => BoardPanel> = {
  agenda: createAgendaPanel,
  reminders: createRemindersPanel,
  weather: createWeatherPanel,
  cameras: (content) => createTilePanel('cameras', content),
  home: (content) => createTilePanel('home', content),
};

export function listBoardPanels(content: BoardContent): BoardPanel[] {
  return listEnabledPanels(content.config).map((key) => PANEL_FACTORIES[key](content));
}
