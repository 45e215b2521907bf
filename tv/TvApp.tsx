import { ExpoRoot } from 'expo-router';
import { ServicesContext } from './hooks/useServices';
import type { TvServices } from './services/tvServices';

export function TvApp({ services }: { services: TvServices }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('./app')} />
    </ServicesContext>
  );
}
