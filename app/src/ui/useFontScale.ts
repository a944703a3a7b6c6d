import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { BrowserPageContext } from './BrowserPageContext';

/** Returns the user's text-size setting, where 1 is the default size. */
export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return useContext(BrowserPageContext)?.fontScale ?? fontScale;
}
