import { randomBytes } from 'node:crypto';
import { PDFDocument } from 'pdf-lib';

/** A real one-page PDF, filled out to about `bytes` with data that no page uses. */
export async function makePdf(heading: string, bytes = 0): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText(heading, { x: 60, y: 760, size: 22 });
  if (bytes > 0) pdf.context.register(pdf.context.stream(randomBytes(bytes - 2000)));
  return Buffer.from(await pdf.save());
}
