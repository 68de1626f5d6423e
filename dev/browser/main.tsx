import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { version } from '../../package.json';
import { browserDevice } from './device/browserDevice';
import { importTokenFromUrl } from './device/tokenStore';
import { getElement } from './getElement';
import { loadFonts } from './loadFonts';

declare global {
  interface Window {
    /** Set by the preview server or by a test, so that one build works with any server. */
    UNFURL_SERVER_URL: string;
  }
}

await importTokenFromUrl();
// Opening a `#token=` link in a tab that already shows the app does not load the page again.
window.addEventListener('hashchange', () => location.reload());
await loadFonts();

createRoot(getElement('root')).render(
  <App
    device={browserDevice}
    settings={{ serverUrl: window.UNFURL_SERVER_URL, version, mapTiles: null }}
  />,
);
