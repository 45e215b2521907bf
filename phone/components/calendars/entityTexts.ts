export const ENTITY_TEXTS = {
  event: {
    route: '/calendars',
    selectionKey: 'calendarIds',
    icon: 'calendar',
    pluralName: 'calendars',
    emptyTitle: 'No calendars on this device',
    emptyText: 'Add an account in your calendar app, then come back.',
  },
  reminder: {
    route: '/reminders',
    selectionKey: 'reminderListIds',
    icon: 'checkmark-done',
    pluralName: 'reminders',
    emptyTitle: 'No reminder lists on this device',
    emptyText: 'Create a list in the Reminders app, then come back.',
  },
} as const;
