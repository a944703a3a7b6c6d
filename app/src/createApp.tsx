import type { FunctionComponent } from 'react';
import { AppRoot } from './navigation/AppRoot';
import type { Ports } from './ports';
import { createClient } from './session/createClient';
import { StateProvider } from './state/StateProvider';
import { BrowserPageContext, type BrowserPage } from './ui/BrowserPageContext';

/** Returns the root component. Only the browser entry passes `browserPage`. */
export function createApp(ports: Ports, browserPage: BrowserPage | null = null): FunctionComponent {
  const client = createClient(ports);
  return function App() {
    return (
      <StateProvider client={client}>
        <BrowserPageContext value={browserPage}>
          <AppRoot />
        </BrowserPageContext>
      </StateProvider>
    );
  };
}
