import type { Package, SharedAsset } from '@organizer/core/handover/package';
import {
  describeSharedAsset,
  firstStepsFor,
  INCOMPLETE,
  NOT_PROOF,
} from '@organizer/core/handover/package-wording';
import { describeFile } from '@organizer/core/register/file-types';
import { groupOf } from '@organizer/core/register/kinds';
import { countOf } from '@organizer/core/text/count';
import { formatFileSize } from '@organizer/core/text/file-size';
import { type Html, html } from '../platform/html';
import { dayOf, LOCALE } from '../platform/mail/wording';
import { icon } from '../platform/pages/icons';
import type { Page } from '../platform/pages/page';
import { whyWeWrite } from './mails';

function assetRow(asset: SharedAsset): Html {
  const { detail, amount, converted, lines } = describeSharedAsset(asset, LOCALE);
  return html`<li>${icon(groupOf(asset))}<div class="item"><div><bdi>${asset.name}</bdi><small>${detail}</small></div>
<div class="amount">${amount}<small>${asset.values ? converted : 'Value not shared'}</small></div>${lines.length > 0 && html`<div class="notes">${lines.map((line) => html`<small dir="auto">${line}</small>`)}</div>`}</div></li>`;
}

const section = (noun: string, rows: Html[]) =>
  rows.length > 0 && html`<h2>${countOf(rows.length, noun)}</h2><ul class="card">${rows}</ul>`;

export function packagePage(
  { message, assets, documents, isIncomplete }: Package,
  {
    path,
    ownerName,
    contactName,
    openUntil,
  }: { path: string; ownerName: string; contactName: string; openUntil: number },
): Page {
  const documentRows = documents.map(
    (
      document,
    ) => html`<li>${icon('document')}<div class="item"><div><bdi>${document.title}</bdi><small>${describeFile(document)}</small></div>
<a href="${path}/documents/${document.id}" aria-label="Download ${document.title}">Download</a></div></li>`,
  );
  const bytes = documents.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  const inTheZip =
    documents.length > 0
      ? `a summary to print, a spreadsheet and ${countOf(documents.length, 'document')} (${formatFileSize(bytes)})`
      : 'a summary to print and a spreadsheet';
  return {
    heading: `${contactName}, this is from ${ownerName}`,
    body: html`<p class="muted">${whyWeWrite(ownerName)} Take all the time you need.</p>
${message && html`<div class="card message"><p dir="auto">${message}</p><small>A message from ${ownerName}</small></div>`}
<div class="keep"><div><b>This page is open until ${dayOf(openUntil)}</b><small>Please keep a copy. It is one ZIP file, with ${inTheZip}.</small></div>
<a class="button" href="${path}/everything">${icon('download')}Download everything</a></div>
<h2>First steps</h2>
<ol class="card steps">${firstStepsFor(ownerName).map((step) => html`<li>${step}</li>`)}</ol>
<p class="note">${NOT_PROOF}</p>
${isIncomplete && html`<p class="note">${INCOMPLETE}</p>`}
${section('asset', assets.filter(({ isLiability }) => !isLiability).map(assetRow))}
${section('loan', assets.filter(({ isLiability }) => isLiability).map(assetRow))}
${section('document', documentRows)}
${assets.length + documents.length === 0 && html`<h2>No assets or documents were shared</h2>`}`,
  };
}
