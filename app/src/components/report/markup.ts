import escapeHtml from 'escape-html';

/** HTML built by `html`. Any other interpolated value is escaped. */
export interface Markup {
  source: string;
}

type Fragment = Markup | string | number | false | null | undefined | Fragment[];

function renderFragment(fragment: Fragment): string {
  if (fragment === false || fragment === null || fragment === undefined) return '';
  if (Array.isArray(fragment)) return fragment.map(renderFragment).join('');
  return typeof fragment === 'object' ? fragment.source : escapeHtml(String(fragment));
}

export function html(strings: TemplateStringsArray, ...fragments: Fragment[]): Markup {
  return { source: String.raw({ raw: strings }, ...fragments.map(renderFragment)) };
}
