import escapeHtml from 'escape-html';

export interface Markup {
  html: string;
}

type Content = Markup | string | number | false | null | undefined | readonly Content[];

/** A template in which every string is escaped, so that what the user wrote can only be text. */
export function markup(template: TemplateStringsArray, ...contents: Content[]): Markup {
  return { html: template.map((piece, index) => piece + written(contents[index])).join('') };
}

function written(content: Content): string {
  if (content === false || content === null || content === undefined) return '';
  if (typeof content !== 'object') return escapeHtml(String(content));
  return 'html' in content ? content.html : content.map(written).join('');
}
