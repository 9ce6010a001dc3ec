import { type Html, html } from '../html';
import { icon } from './icons';

interface FormField {
  name: string;
  label: string;
  value?: string;
  problem?: string | false;
  attributes: Html;
}

export const formField = ({
  name,
  label,
  value,
  problem,
  attributes,
}: FormField): Html => html`<label for="${name}">${label}</label>
<input id="${name}" name="${name}" value="${value}" required ${attributes} ${problem && html`aria-invalid="true" aria-describedby="${name}-problem"`}>
${problem && html`<p id="${name}-problem" class="error" role="alert">${icon('alert')}${problem}</p>`}`;

export const codeField = (value?: string, problem?: string | false): Html =>
  formField({
    name: 'code',
    label: 'Your code',
    value,
    problem,
    attributes: html`class="code" inputmode="numeric" autocomplete="one-time-code" maxlength="20"`,
  });

/** People copy a code with the spaces that they read it by. */
export const withoutSpacing = (code: string): string => code.replace(/[\s-]/g, '');
