/** Markup that is known to be safe. Only `html` makes it. */
class Markup {
  constructor(readonly text: string) {}
}
export type Html = Markup;

export type Fragment = Html | string | number | false | null | undefined | readonly Fragment[];

function render(fragment: Fragment): string {
  if (fragment instanceof Markup) return fragment.text;
  if (Array.isArray(fragment)) return fragment.map(render).join('');
  if (fragment === false || fragment === null || fragment === undefined) return '';
  return String(fragment).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Escapes everything put into it, except other markup, so that users' text stays text. */
export const html = (parts: TemplateStringsArray, ...values: Fragment[]): Html =>
  new Markup(parts.reduce((text, part, index) => text + render(values[index - 1]) + part));
