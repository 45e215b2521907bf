import { createContext } from 'react';
import { useRequiredContext } from '@mantel/common/hooks/useRequiredContext';
import type { TvSession } from '@/sync/tvSession';

export const SessionContext = createContext<TvSession | null>(null);

export function useSession(): TvSession {
  return useRequiredContext(SessionContext, 'SessionContext');
}
