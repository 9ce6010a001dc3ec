import { type Html, html } from '../html';
import type { Message } from './mailer';

/** A plain string is a paragraph. */
export type Block = string | { code: string } | { button: string; url: string } | { footnote: string };

/** What a mail says. Its text and HTML forms are both made from this. */
export interface Letter {
  to: string;
  /** Never holds a code: subjects are kept, and show on lock screens. */
  subject: string;
  heading: string;
  blocks: readonly (Block | false)[];
}

function asText(block: Block): string {
  if (typeof block === 'string') return block;
  if ('code' in block) return `Your code: ${block.code}`;
  return 'url' in block ? `${block.button}:\n${block.url}` : block.footnote;
}

function asHtml(block: Block): Html {
  if (typeof block === 'string') return html`<p style="margin:0 0 16px">${block}</p>`;
  if ('code' in block) {
    return html`<p style="margin:0 0 16px;padding:14px;border-radius:12px;background:#ECE8DE;font-size:26px;font-weight:600;letter-spacing:4px;text-align:center">${block.code}</p>`;
  }
  if ('url' in block) {
    return html`<p style="margin:0 0 16px"><a href="${block.url}" style="display:block;padding:14px;border-radius:12px;background:#174A40;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">${block.button}</a></p>`;
  }
  return html`<p style="margin:16px 0 0;color:#565D58;font-size:15px;line-height:20px">${block.footnote}</p>`;
}

export function renderLetter({ to, subject, heading, blocks }: Letter, from: string): Message {
  const content = blocks.filter((block) => block !== false);
  const page = html`<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${subject}</title></head>
<body style="margin:0;padding:16px;background:#F6F3EC;color:#1D2421;font:17px/25px system-ui,-apple-system,'Segoe UI',Roboto,sans-serif">
<div style="max-width:520px;margin:0 auto;padding:24px;border:1px solid #E2DDD1;border-radius:16px;background:#FFFFFF">
<p style="margin:0 0 24px;color:#174A40;font-weight:600">Personal Asset Organizer</p>
<h1 style="margin:0 0 16px;font-size:22px;line-height:28px;font-weight:600">${heading}</h1>
${content.map(asHtml)}
</div>
</body>
</html>`;
  const text = `${[heading, ...content.map(asText), 'Personal Asset Organizer'].join('\n\n')}\n`;
  return { from, to, subject: subject.replace(/\s+/g, ' '), text, html: page.text };
}
