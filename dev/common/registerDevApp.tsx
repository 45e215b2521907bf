import { registerRootComponent } from 'expo';
import { useEffect, useState, type ComponentType } from 'react';

/** Registers `App`, which renders once its scenario has been prepared. */
export function registerDevApp<Services>(
  App: ComponentType<{ services: Services }>,
  servicesPromise: Promise<Services>,
): void {
  registerRootComponent(function DevApp() {
    const [services, setServices] = useState<Services>();
    useEffect(() => void servicesPromise.then(setServices), []);
    return services ? <App services={services} /> : null;
  });
}
