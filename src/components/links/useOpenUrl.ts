import { useDevice } from '../../hooks/useDevice';
import { showToast } from '../common';

/** Returns a function that opens a URL outside the app, and reports a failure in a toast. */
export function useOpenUrl(): (url: string) => void {
  const { links } = useDevice();
  return url => {
    links
      .openUrl(url)
      .catch(() => showToast('No app on this phone can open that.', { tone: 'danger' }));
  };
}
