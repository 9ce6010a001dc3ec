import { html } from '../platform/html';
import { dayOf } from '../platform/mail/wording';
import { codeField, formField } from '../platform/pages/form-field';
import { icon } from '../platform/pages/icons';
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

interface CodeForm {
  needsPassphrase: boolean;
  path: string;
  typed?: string;
  refusal?: Refusal;
}

const codeForm = ({
  path,
  needsPassphrase,
  typed,
  refusal,
}: CodeForm) => html`<form method="post" action="${path}">
${codeField(typed, refusal && codeProblems[refusal])}
${needsPassphrase && passphraseField(refusal === 'wrong-passphrase')}
<button>Open</button>
</form>`;

export const codePage = (options: CodeForm & { openUntil: number; renewable: boolean }): Page => ({
  heading: 'Something has been shared with you, in trust',
  body: html`<p class="muted">Our e-mail holds an 8-digit code. Type it here; no account is needed.</p>
${codeForm(options)}
<p class="note">${icon('clock')}<span>There is no hurry. You can come back here until <b>${dayOf(options.openUntil)}</b>.</span></p>
<p><small>If our e-mail is missing, it may be among your spam. This page costs nothing, and never wants a password of yours.</small></p>
${options.renewable && renewForm(options.path, 'outline')}`,
});

export const expiredPage = (path: string): Page => ({
  heading: 'Your code has expired',
  body: html`<p class="muted">Nothing is lost. We can send a new code to the same address.</p>${renewForm(path, '')}`,
});

export const codeSentPage = (form: CodeForm): Page => ({
  heading: 'A new code is on its way',
  body: html`<p class="muted">It goes to the same address as before, and replaces the old one. It can take a few minutes.</p>${codeForm(form)}`,
});

export const closedPage: Page = {
  heading: 'This page is closed',
  body: html`<p class="muted">The link is incomplete, or no longer in use. If you have a newer e-mail from us, use the link in that one. Otherwise you can <a href="/ask">ask for our e-mail again</a>.</p>`,
};

export const suspendedPage: Page = plainPage(
  'This page is closed for a few days',
  'Our server was repaired, and we are making sure that all is as it should be. Nothing is lost. Please come back in a week.',
);
