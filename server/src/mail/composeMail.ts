import type { Mail, MailAttachment } from '../ports/mailer.ts';
import { html, type Html } from '../utils/html.ts';

/** A paragraph, a large code, a table of labelled values, or a link drawn as a button. */
export type MailBlock =
  | string
  | { code: string }
  | { rows: [label: string, value: string][] }
  | { label: string; url: string };

export interface MailContent {
  to: string;
  subject: string;
  heading: string;
  blocks: MailBlock[];
  attachments?: MailAttachment[];
}

function renderText(block: MailBlock): string {
  if (typeof block === 'string') return block;
  if ('code' in block) return block.code;
  if ('url' in block) return `${block.label}: ${block.url}`;
  return block.rows.map(([label, value]) => `${label}: ${value}`).join('\n');
}

// Mail clients ignore style sheets, so every style is inline.
function renderHtml(block: MailBlock): Html {
  if (typeof block === 'string') return html`<p style="white-space:pre-line">${block}</p>`;
  if ('code' in block) {
    return html`<p style="font-size:36px;font-weight:700;letter-spacing:6px">${block.code}</p>`;
  }
  if ('url' in block) {
    return html`<p>
      <a
        href="${block.url}"
        style="display:inline-block;padding:12px 20px;border-radius:12px;background:#277C5F;color:#FFFFFF;font-weight:600;text-decoration:none"
        >${block.label}</a
      >
    </p>`;
  }
  const rows = block.rows.map(
    ([label, value]) =>
      html`<tr style="vertical-align:top">
        <td style="padding:4px 16px 4px 0;color:#616F85">${label}</td>
        <td style="padding:4px 0">${value}</td>
      </tr>`,
  );
  return html`<table>
    ${rows}
  </table>`;
}

/** Renders the same content as the text part and the HTML part of one mail. */
export function composeMail({ heading, blocks, ...envelope }: MailContent): Mail {
  const body = html`<div
    style="max-width:520px;margin:0 auto;padding:24px;font:16px/1.5 system-ui,sans-serif;color:#1A202C"
  >
    <p style="font-size:20px;font-weight:700;color:#277C5F">Unfurl</p>
    <h1 style="font-size:24px">${heading}</h1>
    ${blocks.map(renderHtml)}
  </div>`;
  return {
    ...envelope,
    text: [heading, ...blocks.map(renderText)].join('\n\n'),
    html: body.markup,
  };
}
