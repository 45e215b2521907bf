import { ExpoRoot } from 'expo-router';
import { ServicesContext } from './hooks/useServices';
import type { PhoneServices } from './services/phoneServices';

export function PhoneApp({ services }: { services: PhoneServices }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('./app')} />
    </ServicesContext>
  );
}
