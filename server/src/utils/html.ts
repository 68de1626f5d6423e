import escapeHtml from 'escape-html';

/** Markup that is safe to output as it is. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | null | false | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value === null || value === false ? '' : escapeHtml(String(value));
}

/** A template tag that escapes every interpolated value except nested `html` results. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(String.raw({ raw: strings }, ...values.map(renderValue)));
}
