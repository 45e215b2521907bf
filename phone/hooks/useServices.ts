import { createContext } from 'react';
import { useRequiredContext } from '@mantel/common/hooks/useRequiredContext';
import type { PhoneServices } from '@/services/phoneServices';

export const ServicesContext = createContext<PhoneServices | null>(null);

export function useServices(): PhoneServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
