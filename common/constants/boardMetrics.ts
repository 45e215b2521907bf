// Design sizes. The layout functions and the components share them, so no view is measured.

export const BOARD_WIDTH = 1920;
export const BOARD_HEIGHT = 1080;
export const BOARD_ASPECT_RATIO = BOARD_WIDTH / BOARD_HEIGHT;
export const HORIZONTAL_MARGIN = 88;
export const VERTICAL_MARGIN = 60;
export const CONTENT_WIDTH = BOARD_WIDTH - 2 * HORIZONTAL_MARGIN;
export const CONTENT_HEIGHT = BOARD_HEIGHT - 2 * VERTICAL_MARGIN;
export const COLUMN_GAP = 32;
export const LEFT_COLUMN_WIDTH = 864;
export const RIGHT_COLUMN_WIDTH = CONTENT_WIDTH - LEFT_COLUMN_WIDTH - COLUMN_GAP;

export const PANEL_GAP = 16;
export const PANEL_PADDING = 28;
export const PANEL_RADIUS = 28;
export const TILE_RADIUS = 22;

export const HEADER_HEIGHT = 286;
export const STATUS_BUTTON_SIZE = 60;
export const ALERT_HEIGHT = 72;
export const NOTICE_HEIGHT = 56;

export const TIMELINE_HEIGHT = 122;
export const AGENDA_ROW_HEIGHT = 48;
export const AGENDA_DAY_PADDING = 11;
export const AGENDA_DAY_LABEL_HEIGHT = 70;
export const AGENDA_FOOTER_HEIGHT = 54;

export const REMINDER_ROW_HEIGHT = 47;
export const REMINDERS_TITLE_HEIGHT = 56;
export const REMINDERS_BOTTOM_PADDING = 14;
