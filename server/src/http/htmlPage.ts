import { LOGO_PATH, LOGO_STROKE_WIDTH, LOGO_VIEW_BOX_SIZE } from '@unfurl/contract';
import type { Response } from 'express';
import { readFileSync } from 'node:fs';
import { html, Html } from '../utils/html.ts';

const STYLE_SHEET = new Html(readFileSync(new URL('htmlPage.css', import.meta.url), 'utf8'));

const LOGO = html`<svg
  width="36"
  height="36"
  viewBox="0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}"
  aria-hidden="true"
>
  <path
    d="${LOGO_PATH}"
    fill="none"
    stroke="currentColor"
    stroke-width="${LOGO_STROKE_WIDTH}"
    stroke-linecap="round"
  />
</svg>`;

export interface HtmlPage {
  title: string;
  /** Extra elements for `<head>`. */
  head?: Html;
  /** May use the classes in htmlPage.css. */
  content: Html;
}

export function sendHtmlPage(response: Response, { title, head, content }: HtmlPage): void {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Unfurl</title>
        <link rel="icon" href="data:," />
        ${head ?? null}
        <style>
          ${STYLE_SHEET}
        </style>
      </head>
      <body>
        <header>${LOGO} Unfurl</header>
        <main>${content}</main>
      </body>
    </html>`;
  response.type('html').send(page.markup);
}
