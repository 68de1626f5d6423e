import {
  EVENT_TYPE_LABELS,
  formatMoney,
  getPhotoVariantUrl,
  type YogaEvent,
} from '@unfurl/contract';
import type { Infrastructure } from '../../context.ts';
import type { HtmlPage } from '../../http/htmlPage.ts';
import { createNotFoundError } from '../../http/httpError.ts';
import { html, type Html } from '../../utils/html.ts';
import { createViewer } from '../../views/viewer.ts';
import { ANONYMOUS_USER_ID } from '../accounts/anonymousUser.ts';
import { getEvent } from '../events/getEvent.ts';
import { getTeacher } from '../teachers/getTeacher.ts';
import { formatWallTimeRange, renderAppButton, renderHead, renderStyleTags } from './sharePage.ts';

const DEFAULT_COVER = html`<svg
  class="cover"
  viewBox="0 0 320 180"
  fill="currentColor"
  aria-hidden="true"
>
  <circle cx="216" cy="78" r="52" fill="#F5B94F" opacity=".2" />
  <circle cx="216" cy="78" r="32" fill="#F5B94F" />
  <path d="M0 104Q60 56 140 96T320 88V180H0Z" class="far-hills" />
  <path d="M0 136Q80 140 170 116T320 124V180H0Z" class="near-hills" />
  <path d="M0 140Q70 116 160 148T320 152V180H0Z" />
</svg>`;

function renderCover({ imageUrl }: YogaEvent): Html {
  if (!imageUrl) return DEFAULT_COVER;
  return html`<img class="cover" src="${getPhotoVariantUrl(imageUrl, 'medium')}" alt="" />`;
}

/** Omits the street address, even one that signed-in users can see. */
function formatLocation({ mode, venueName, locality }: YogaEvent): string {
  if (mode === 'online') return 'Online';
  return [venueName, locality].filter(Boolean).join(', ') || 'In person';
}

function formatAvailability(event: YogaEvent, now: Date): string {
  if (event.status === 'cancelled') return 'This event was cancelled';
  if (new Date(event.endAt) <= now) return 'This event has ended';
  if (new Date(event.startAt) <= now) return 'This event has started';
  if (event.placesLeft === 0) return 'This event is full';
  const price =
    event.priceMinor === 0 ? 'Free' : formatMoney(event.priceMinor, event.currency, 'en');
  return `${price} · ${event.placesLeft} ${event.placesLeft === 1 ? 'place' : 'places'} left`;
}

function renderRow(label: string, value: string): Html {
  return html`<p><span class="muted">${label}</span> <strong>${value}</strong></p>`;
}

export async function renderEventPage(context: Infrastructure, id: string): Promise<HtmlPage> {
  const viewer = createViewer(context, ANONYMOUS_USER_ID);
  const event = (await getEvent(context.db, viewer, id)).parse();
  // An event is public only while its teacher's profile is.
  if (!event.teacherId) throw createNotFoundError('event');
  const teacher = (await getTeacher(context.db, ANONYMOUS_USER_ID, event.teacherId)).parse();

  const typeLabel = event.type === 'other' ? 'Yoga' : EVENT_TYPE_LABELS[event.type];
  const byline = `${typeLabel} with ${teacher.displayName}`;
  const time = formatWallTimeRange(event);
  const location = formatLocation(event);
  return {
    title: event.title,
    head: renderHead(context.settings.publicUrl, {
      collection: 'events',
      id,
      title: event.title,
      description: [byline, time, location].join(' · '),
      photoUrl: event.imageUrl ?? teacher.photoUrl,
    }),
    content: html`${renderCover(event)}
      <hgroup>
        <h1>${event.title}</h1>
        <p class="muted">${byline}</p>
      </hgroup>
      ${renderStyleTags(event.styles)}
      <div class="rows">
        ${renderRow(`When (${event.zoneLabel})`, time)} ${renderRow('Where', location)}
        ${renderRow('Booking', formatAvailability(event, viewer.now))}
      </div>
      ${renderAppButton('events', id)}
      ${event.description && html`<p class="prose description">${event.description}</p>`}`,
  };
}
