import { Linking } from 'react-native';

export const PAIRING_PATH = 'pair';

/** Browsers never send a URL's fragment, so `code` reaches no server or proxy log. */
export function createPairingLink(serverUrl: string, code: string): string {
  return `${serverUrl}/${PAIRING_PATH}?source=link#${code}`;
}

/** Returns the fragment of the URL that opened the app, or an empty string. */
export async function readLinkedCode(): Promise<string> {
  const url = await Linking.getInitialURL();
  return url?.split('#')[1] ?? '';
}
