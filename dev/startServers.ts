// Run by `npm run dev` once the emulators are up: seeds a household and serves both apps.
import concurrently from 'concurrently';
import { createHousehold } from './common/household';
import { APP_NAMES, getAppUrl } from './common/ports';
import { seedAccount } from './common/seedAccount';
import {
  HUB_PASSWORD,
  HUB_TWO_FACTOR_CODE,
  HUB_USERNAME,
  TEST_EMAIL,
  TEST_PASSWORD,
} from './common/testLogins';
import { EXPO_ENVIRONMENT, getServerCommand } from './expoServer';

async function startServers(): Promise<void> {
  await seedAccount(createHousehold(), TEST_EMAIL);
  console.log(`
  Phone      ${getAppUrl('phone')}
  TV         ${getAppUrl('tv')}   (arrow keys, Enter, Escape)
  Account    ${TEST_EMAIL} / ${TEST_PASSWORD}
  Fake hubs  ${HUB_USERNAME} / ${HUB_PASSWORD}, two-factor code ${HUB_TWO_FACTOR_CODE}

  The first load of each page takes up to a minute. Ctrl-C stops everything.
`);
  const commands = APP_NAMES.map((name) => ({
    name,
    command: getServerCommand(name),
    env: EXPO_ENVIRONMENT,
  }));
  await concurrently(commands, { killOthersOn: ['failure', 'success'] }).result.catch(() => {
    process.exitCode = 1;
  });
}

void startServers();
