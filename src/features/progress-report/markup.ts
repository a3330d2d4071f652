import escapeHtml from 'escape-html';

/** HTML or SVG source that is safe to insert into other markup. */
export interface Markup {
  readonly source: string;
}

type MarkupValue = string | number | Markup | Markup[] | undefined;

function serializeValue(value: MarkupValue): string {
  if (value === undefined) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.source : escapeHtml(String(value));
}

/** A template tag that escapes every value except the result of another `markup` template. */
export function markup(strings: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { source: strings.map((text, index) => text + serializeValue(values[index])).join('') };
}
