import { runInThisContext } from 'node:vm';

// jest-expo replaces fetch with a native mock; the emulators need Node's.
const nodeFetch: typeof fetch = runInThisContext('fetch');

// A kept-alive socket can be closed by its server while a test blocks the event loop.
globalThis.fetch = (url, options) =>
  nodeFetch(url, { ...options, headers: { ...options?.headers, Connection: 'close' } });
