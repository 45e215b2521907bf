import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createReleaseServices } from '@mantel/common/services/releaseServices';
import { remoteControl } from './services/remoteControl';
import { getTvCoordinates } from './services/tvCoordinates';
import type { TvServices } from './services/tvServices';
import { createTvAccountStore } from './sync/tvSession';
import { TvApp } from './TvApp';

const commonServices = createReleaseServices('TV');
const services: TvServices = {
  ...commonServices,
  accountStore: createTvAccountStore(commonServices),
  remoteControl,
  getTvCoordinates,
};

void preventAutoHideAsync();
registerRootComponent(() => <TvApp services={services} />);
