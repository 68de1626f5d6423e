import { getPhotoVariantUrl, getSharePath, type Teacher, type YogaEvent } from '@unfurl/contract';
import sql from 'sql-template-tag';
import type { Infrastructure } from '../../context.ts';
import type { HtmlPage } from '../../http/htmlPage.ts';
import { html, type Html } from '../../utils/html.ts';
import { ANONYMOUS_USER_ID } from '../accounts/anonymousUser.ts';
import { getTeacher } from '../teachers/getTeacher.ts';
import { formatWallTimeRange, renderAppButton, renderHead, renderStyleTags } from './sharePage.ts';

const MAX_EVENT_COUNT = 3;

type EventSummary = Pick<YogaEvent, 'id' | 'title' | 'startLocal' | 'endLocal' | 'zoneLabel'>;

function listUpcomingEvents(
  { db, clock }: Infrastructure,
  teacherId: string,
): Promise<EventSummary[]> {
  return db.query<EventSummary>(sql`
    SELECT id, title, start_local AS "startLocal", end_local AS "endLocal", zone_label AS "zoneLabel"
    FROM events WHERE teacher_id = ${teacherId} AND status = 'published' AND start_at > ${clock.now()}
    ORDER BY start_at, id LIMIT ${MAX_EVENT_COUNT}`);
}

function renderAvatar({ photoUrl, displayName }: Teacher): Html {
  if (photoUrl) {
    return html`<img class="avatar" src="${getPhotoVariantUrl(photoUrl, 'small')}" alt="" />`;
  }
  const [initial = ''] = displayName.toUpperCase();
  return html`<div class="avatar" aria-hidden="true">${initial}</div>`;
}

function renderEventLinks(publicUrl: string, events: EventSummary[]): Html {
  const links = events.map(
    event =>
      html`<a href="${publicUrl + getSharePath('events', event.id)}">
        <strong>${event.title}</strong>
        <span class="muted">${formatWallTimeRange(event)} ${event.zoneLabel}</span>
      </a>`,
  );
  return html`<h2>Coming up</h2>
    <div class="rows">${links}</div>`;
}

export async function renderTeacherPage(context: Infrastructure, id: string): Promise<HtmlPage> {
  const { publicUrl } = context.settings;
  const teacher = (await getTeacher(context.db, ANONYMOUS_USER_ID, id)).parse();
  const events = await listUpcomingEvents(context, id);
  const byline = `Yoga teacher in ${teacher.primaryCity}`;
  return {
    title: teacher.displayName,
    head: renderHead(publicUrl, {
      collection: 'teachers',
      id,
      title: teacher.displayName,
      description: byline,
      photoUrl: teacher.photoUrl,
    }),
    content: html`${renderAvatar(teacher)}
      <hgroup>
        <h1>${teacher.displayName}</h1>
        <p class="muted">${byline}</p>
      </hgroup>
      ${renderStyleTags(teacher.styles)} ${teacher.bio && html`<p class="prose">${teacher.bio}</p>`}
      ${renderAppButton('teachers', id)} ${events.length > 0 && renderEventLinks(publicUrl, events)}`,
  };
}
