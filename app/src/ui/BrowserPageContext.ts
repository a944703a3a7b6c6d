import { createContext } from 'react';

/** Features of a browser page that React Native has no API for. */
export interface BrowserPage {
  /** The browser's text-size setting, which react-native-web neither reports nor applies. */
  fontScale: number;
  reload: () => void;
  /** Makes the browser confirm a reload or close, until the returned function is called. */
  preventUnload: () => () => void;
}

/** Provided by the browser entry. Null on a phone. */
export const BrowserPageContext = createContext<BrowserPage | null>(null);
