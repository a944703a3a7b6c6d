import { useWindowDimensions } from 'react-native';
import { layout } from './theme/tokens';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= layout.wideBreakpoint;
}
