import type { Readable } from 'node:stream';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';

export interface Attachment {
  name: string;
  mimeType: string;
  sizeBytes: number;
  content: Buffer | Readable;
}

export const sendAttachment = (
  reply: FastifyReply,
  { name, mimeType, sizeBytes, content }: Attachment,
): FastifyReply =>
  reply
    .type(mimeType)
    .header('content-length', sizeBytes)
    .header('content-disposition', contentDisposition(name, { fallback: name.replace(/[^ -~]/g, '_') }))
    .send(content);
