/** Markup that is safe to insert. Only the `html` template creates it from user text. */
export class Html {
  constructor(readonly markup: string) {}
}

/** `false`, `null` and `undefined` render as nothing, so that content can be conditional. */
export type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) {
    return value.markup;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (value === false || value === null || value === undefined) {
    return '';
  }
  return String(value).replace(/[&<>"']/g, character => ENTITIES[character]);
}

/** A template tag that escapes every value that is not itself `Html`. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(
    strings.reduce((markup, string, index) => markup + renderValue(values[index - 1]) + string),
  );
}
