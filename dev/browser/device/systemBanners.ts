import { getElement } from '../getElement';

const BANNER_DURATION_MS = 6_000;

interface SystemBanner {
  /** A banner replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  onPress?: () => void;
}

/** Draws a banner above the app, where a phone's operating system would. */
export function showSystemBanner({ id, title, body, onPress }: SystemBanner): void {
  const heading = document.createElement('strong');
  heading.textContent = title;

  const banner: HTMLElement = document.createElement(onPress ? 'button' : 'div');
  banner.id = `system-banner-${id}`;
  banner.className = 'system-banner';
  banner.append(heading, body);
  banner.addEventListener('click', () => {
    banner.remove();
    onPress?.();
  });

  document.getElementById(banner.id)?.remove();
  getElement('system-banners').append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

export function clearSystemBanners(): void {
  getElement('system-banners').replaceChildren();
}
