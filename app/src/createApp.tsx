import type { FunctionComponent } from 'react';
import { AppRoot } from './navigation/AppRoot';
import type { Ports } from './ports';
import { createClient } from './session/createClient';
import { StateProvider } from './state/StateProvider';

/** Returns the root component. `reloadApp` restarts the whole program, where the platform can. */
export function createApp(ports: Ports, reloadApp?: () => void): FunctionComponent {
  const client = createClient(ports);
  return function App() {
    return (
      <StateProvider client={client}>
        <AppRoot reloadApp={reloadApp} />
      </StateProvider>
    );
  };
}
