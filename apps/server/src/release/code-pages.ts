import { html } from '../platform/html';
import { dayOf } from '../platform/mail/wording';
import { codeField, formField } from '../platform/pages/form-field';
import { type Page, plainPage } from '../platform/pages/page';
import type { Refusal } from './entry';

// Until the code is accepted, these pages name no person and no item.

const renewForm = (path: string, style: string) =>
  html`<form method="post" action="${path}/new-code"><button class="${style}">Send me a new code</button></form>`;

const codeProblems: Partial<Record<Refusal, string>> = {
  'wrong-code': 'That code doesn’t match the one in our latest e-mail.',
  spent: 'That code was tried too often, and no longer works.',
};

const passphraseField = (isWrong: boolean) =>
  formField({
    name: 'passphrase',
    label: 'The passphrase that you were given in person',
    problem: isWrong && 'That is not the passphrase. Capitals, spaces and punctuation do not matter.',
    attributes: html`autocomplete="off" autocapitalize="none" spellcheck="false" maxlength="200"`,
  });

export const codePage = (options: {
  needsPassphrase: boolean;
  path: string;
  openUntil: number;
  renewable: boolean;
  typed?: string;
  refusal?: Refusal;
}): Page => ({
  heading: 'Something has been shared with you, in trust',
  body: html`<p class="muted">Our e-mail holds an 8-digit code. Type it here; no account is needed.</p>
<form method="post" action="${options.path}">
${codeField(options.typed, options.refusal && codeProblems[options.refusal])}
${options.needsPassphrase && passphraseField(options.refusal === 'wrong-passphrase')}
<button>Open</button>
</form>
<p class="note">There is no hurry. You can come back here until <b>${dayOf(options.openUntil)}</b>.</p>
<p><small>If our e-mail is missing, it may be among your spam. This page costs nothing, and never wants a password of yours.</small></p>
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

export const suspendedPage: Page = plainPage(
  'This page is closed for a few days',
  'Our server was repaired, and we are making sure that all is as it should be. Nothing is lost. Please come back in a week.',
);
