import { html } from '../platform/html';
import { dayOf } from '../platform/mail/wording';
import { type Page, plainPage } from '../platform/pages/page';

// Until the code is accepted, these pages name no person and no item.

const renewForm = (path: string, style: string) =>
  html`<form method="post" action="${path}/new-code"><button class="${style}">Send me a new code</button></form>`;

export const codePage = (options: {
  path: string;
  openUntil: number;
  renewable: boolean;
  typed?: string;
  problem?: string;
}): Page => ({
  heading: 'Something has been shared with you, in trust',
  body: html`<p class="muted">Our e-mail holds an 8-digit code. Type it here; no account is needed.</p>
<form method="post" action="${options.path}">
<label for="code">Your code</label>
<input id="code" name="code" value="${options.typed}" inputmode="numeric" autocomplete="one-time-code" maxlength="20" required ${options.problem && html`aria-invalid="true" aria-describedby="problem"`}>
${options.problem && html`<p id="problem" class="error" role="alert">${options.problem}</p>`}
<button>Open</button>
</form>
<p class="note">There is no hurry. You can come back here until <b>${dayOf(options.openUntil)}</b>.</p>
<p><small>If our e-mail is missing, it may be among your spam. This page costs nothing, and never wants a password.</small></p>
${options.renewable && renewForm(options.path, 'outline')}`,
});

export const expiredPage = (path: string): Page => ({
  heading: 'Your code has expired',
  body: html`<p class="muted">Nothing is lost. We can send a new code to the same address.</p>${renewForm(path, '')}`,
});

export const codeSentPage = (path: string): Page => ({
  heading: 'A new code is on its way',
  body: html`<p class="muted">It goes to the same address as before, and replaces the old one.</p><p><a href="${path}">Enter the code</a></p>`,
});

export const closedPage = plainPage(
  'This page is closed',
  'The link is no longer in use. If you have a newer e-mail from us, use the link in that one.',
);
