import { HubError } from './hubAuthenticator';

const DEFAULT_HUB_PORT = 8123;
const MAX_PORT = 65_535;
const SCHEME_PORTS: Record<string, number> = { http: 80, https: 443 };
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?(\[[\da-f:.]{2,45}\]|[\da-z][\w.-]{0,252})(?::(\d{1,5}))?(?:[/?#].*)?$/;

function formatOrigin(scheme: string, host: string, port = SCHEME_PORTS[scheme]): string {
  return port === SCHEME_PORTS[scheme] ? `${scheme}://${host}` : `${scheme}://${host}:${port}`;
}

/** Returns the origins that `address` can mean, best first. Throws a HubError if it means none. */
export function listCandidateUrls(address: string): string[] {
  const [, scheme, host, port] =
    ADDRESS_PATTERN.exec(address.normalize('NFKC').trim().toLowerCase()) ?? [];
  if (!host || Number(port) === 0 || Number(port) > MAX_PORT) {
    throw new HubError('invalidAddress', 'address is not a host with an optional scheme and port');
  }

  // HTTPS comes first, so that a password is sent in clear text only to a hub without it.
  const schemes = scheme ? [scheme] : ['https', 'http'];
  const ports = port ? [Number(port)] : [DEFAULT_HUB_PORT, undefined];
  return schemes.flatMap((candidateScheme) =>
    ports.map((candidatePort) => formatOrigin(candidateScheme, host, candidatePort)),
  );
}
