export type PermissionStatus =
  /** The system will show its prompt on request. */
  | 'undetermined'
  | 'granted'
  /** The user refused it; the system's Settings app can grant it. */
  | 'denied'
  /** The platform lacks the feature, as Android lacks reminders. */
  | 'unsupported';

export interface PermissionResponse {
  granted: boolean;
  status: string;
}

export function getPermissionStatus({ granted, status }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}
