import { createContext } from 'react';
import { useRequiredContext } from '@mantel/common/hooks/useRequiredContext';
import type { TvServices } from '@/services/tvServices';

export const ServicesContext = createContext<TvServices | null>(null);

export function useServices(): TvServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
