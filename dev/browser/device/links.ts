import type { Links } from '../../../src/types/device';
import { showSystemBanner } from './systemBanners';
import { addWindowListener } from './windowEvents';

/** Reads `?link=unfurl://…` and removes it, so that a reload is a launch without a link. */
function extractInitialUrl(): string | null {
  const pageUrl = new URL(location.href);
  const link = pageUrl.searchParams.get('link');
  pageUrl.searchParams.delete('link');
  history.replaceState(null, '', pageUrl);
  return link;
}

const initialUrl = extractInitialUrl();

export const links: Links = {
  async openUrl(url) {
    window.open(url, '_blank');
  },
  async openDirections({ label, lat, lng }) {
    const body = `A phone opens its maps app at ${lat}, ${lng}.`;
    showSystemBanner({ id: 'directions', title: `Directions to ${label}`, body });
  },
  async openSystemSettings() {
    const body = 'A phone opens its settings for Unfurl.';
    showSystemBanner({ id: 'settings', title: 'System settings', body });
  },
  getInitialUrl: async () => initialUrl,
  addUrlListener: listener => addWindowListener('unfurl:link', listener),
};
