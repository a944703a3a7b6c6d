import './configureZod';
import { createRoot } from 'react-dom/client';
import { createBrowserPage } from '../src/adapters/browser/createBrowserPage';
import { createBrowserPorts } from '../src/adapters/browser/createBrowserPorts';
import { createApp } from '../src/createApp';
import { startServiceWorker } from './serviceWorker';

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id="root"');

const App = createApp(createBrowserPorts(), createBrowserPage());

void startServiceWorker().then(() => createRoot(container).render(<App />));
