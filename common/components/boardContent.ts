import type { Alert } from '../board/alerts';
import type { BoardConfig } from '../board/config';
import type { Forecast } from '../board/forecast';
import type { LocaleSettings } from '../board/locale';
import type { Notice } from '../board/notices';
import type { Schedule } from '../board/schedule';
import type { PanelMessage } from './MessagePanel';

export interface WeatherContent {
  forecast: Forecast;
  /** The place, followed by the forecast's age when it is out of date. */
  caption: string;
  attribution: string;
}

export interface TileContent {
  deviceIds: string[];
  /** The same ids, in the order to use when not all of them fit. */
  overflowOrder: string[];
}

/** Everything that the board shows. A `PanelMessage` replaces the content of its panel. */
export interface BoardContent {
  nowMs: number;
  locale: LocaleSettings;
  config: BoardConfig;
  schedule: Schedule;
  weather: WeatherContent | PanelMessage;
  cameras: TileContent | PanelMessage;
  home: TileContent | PanelMessage;
  alert: Alert | null;
  notices: Notice[];
  offlineSinceMs: number | null;
}
