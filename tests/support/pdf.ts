import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { PDFDocument } from 'pdf-lib';
import PdfKit from 'pdfkit';

/** A real one-page PDF, filled out to about `bytes` with data that no page uses. */
export async function makePdf(heading: string, bytes = 0): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText(heading, { x: 60, y: 760, size: 22 });
  if (bytes > 0) pdf.context.register(pdf.context.stream(randomBytes(bytes - 2000)));
  return Buffer.from(await pdf.save());
}

/** A picture of a line of print. */
export function makeScan(text: string): Promise<Buffer> {
  GlobalFonts.registerFromPath('node_modules/dejavu-fonts-ttf/ttf/DejaVuSerif.ttf', 'Print');
  const canvas = createCanvas(1000, 200);
  Object.assign(canvas.getContext('2d'), { font: '48px Print' }).fillText(text, 40, 110);
  return canvas.encode('png');
}

/** Two pages behind a password. */
export function makeLockedPdf(userPassword: string): Promise<Buffer> {
  const pdf = new PdfKit({ userPassword, pdfVersion: '1.7' });
  pdf.text('The first page').addPage().text('The second page').end();
  return buffer(pdf);
}
