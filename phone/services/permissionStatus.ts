export type PermissionStatus =
  /** The system will show its prompt on request. */
  | 'undetermined'
  | 'granted'
  /** Only the system's Settings app can grant it. */
  | 'denied'
  /** The platform lacks the feature, as Android lacks reminders. */
  | 'unsupported';
