import {
  APP_LINK_PREFIX,
  getPhotoVariantUrl,
  getSharePath,
  YOGA_STYLE_LABELS,
  type EventTimes,
  type ShareableCollection,
  type YogaStyle,
} from '@unfurl/contract';
import { readFileSync } from 'node:fs';
import { html, Html } from '../../utils/html.ts';

const STYLE_SHEET = new Html(readFileSync(new URL('sharePage.css', import.meta.url), 'utf8'));

// Wall times are parsed and formatted as UTC, which leaves them unchanged.
const WALL_TIME_FORMAT = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  timeZone: 'UTC',
});

interface LinkPreview {
  collection: ShareableCollection;
  id: string;
  title: string;
  description: string;
  photoUrl: string | null;
}

export function renderHead(publicUrl: string, preview: LinkPreview): Html {
  const { collection, id, title, description, photoUrl } = preview;
  const imageUrl = photoUrl && getPhotoVariantUrl(photoUrl, 'medium');
  return html`<meta name="robots" content="noindex" />
    <meta name="description" content="${description}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Unfurl" />
    <meta property="og:url" content="${publicUrl + getSharePath(collection, id)}" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    ${imageUrl && html`<meta property="og:image" content="${imageUrl}" />`}
    <style>
      ${STYLE_SHEET}
    </style>`;
}

export function renderAppButton(collection: ShareableCollection, id: string): Html {
  return html`<a class="button" href="${APP_LINK_PREFIX}${collection}/${id}">Open in Unfurl</a>
    <p class="muted">
      Unfurl is the free app for finding yoga teachers and booking their classes.
    </p>`;
}

export function renderStyleTags(styles: YogaStyle[]): Html {
  return html`<p>
    ${styles.map(style => html`<span class="tag">${YOGA_STYLE_LABELS[style]}</span>`)}
  </p>`;
}

/** Returns "Thu, 4 Mar 2027, 10:00–11:00". */
export function formatWallTimeRange(times: Pick<EventTimes, 'startLocal' | 'endLocal'>): string {
  return WALL_TIME_FORMAT.formatRange(
    new Date(`${times.startLocal}Z`),
    new Date(`${times.endLocal}Z`),
  );
}
