import { APP_LINK_PREFIX } from '@unfurl/contract';
import type { Infrastructure, ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { sendHtmlPage, type HtmlPage } from '../../http/htmlPage.ts';
import { HttpError } from '../../http/httpError.ts';
import { definePublicRoute, getIdParam, type PublicCall } from '../../http/route.ts';
import { html } from '../../utils/html.ts';
import { renderEventPage } from './eventPage.ts';
import { renderTeacherPage } from './teacherPage.ts';

const NOT_FOUND_PAGE: HtmlPage = {
  title: 'No longer available',
  content: html`<h1>No longer available</h1>
    <p>This page has been taken down, or the link is incomplete.</p>
    <a class="button secondary" href="${APP_LINK_PREFIX}">Open Unfurl</a>`,
};

type PageRenderer = (context: Infrastructure, id: string) => Promise<HtmlPage>;

export function createSharingFeature(context: ServerContext): Feature {
  async function sendSharePage(
    { request, response }: PublicCall,
    renderPage: PageRenderer,
  ): Promise<void> {
    try {
      sendHtmlPage(response, await renderPage(context, getIdParam(request)));
    } catch (error) {
      if (!(error instanceof HttpError) || error.code !== 'not_found') throw error;
      sendHtmlPage(response.status(404), NOT_FOUND_PAGE);
    }
  }

  return {
    routes: [
      definePublicRoute('GET /share/events/:id', call => sendSharePage(call, renderEventPage)),
      definePublicRoute('GET /share/teachers/:id', call => sendSharePage(call, renderTeacherPage)),
    ],
  };
}
