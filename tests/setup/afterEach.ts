import { runCleanup } from '../support/cleanup';

afterEach(async () => {
  await runCleanup();
  jest.useRealTimers();
});
