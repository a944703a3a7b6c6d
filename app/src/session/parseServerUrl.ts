import { createFailure, type Failure } from './outcome';

// React Native's URL class neither validates nor normalises, so the address is matched here.
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[a-f\d:]+\])(?::(\d{1,5}))?(?:[/?#]\S*)?$/;

const MAX_PORT = 65_535;

/** Returns the origin of a typed or pasted address. The scheme defaults to https. */
export function parseServerUrl(
  text: string,
  allowsPlainHttp: boolean,
): { ok: true; serverUrl: string } | Failure {
  const [, scheme = 'https', host, port] = ADDRESS_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  if (host === undefined || Number(port) > MAX_PORT) {
    return createFailure("Enter your server's address, like bank.example.com");
  }
  if (scheme === 'http' && !allowsPlainHttp)
    return createFailure('The address must start with https://');
  const defaultPort = scheme === 'https' ? '443' : '80';
  const portSuffix = port === undefined || port === defaultPort ? '' : `:${port}`;
  return { ok: true, serverUrl: `${scheme}://${host}${portSuffix}` };
}
