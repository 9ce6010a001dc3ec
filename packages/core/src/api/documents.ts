import { z } from 'zod';
import { documentFieldsSchema, storedFileSchema } from '../register/document';
import { idSchema } from '../text/schemas';
import { endpoint } from './endpoint';
import { linkSchema } from './problem';

const params = z.object({ id: idSchema });

export const announceDocument = endpoint({
  method: 'POST',
  url: '/documents',
  schema: {
    summary: 'Reserve room for a file, and create its document unless that has synced already',
    body: z.object({
      id: idSchema,
      title: documentFieldsSchema.shape.title,
      folder: documentFieldsSchema.shape.folder,
      assetId: idSchema.nullish(),
      /** Only a hint: the type is taken from the bytes. */
      mimeType: z.string().max(200).optional(),
      sizeBytes: z.int('Give the size in bytes.').min(0),
    }),
    response: { 200: z.object({ id: z.string(), uploadState: z.enum(['pending', 'uploaded']) }) },
  },
});

export const uploadFile = endpoint({
  method: 'PUT',
  url: '/documents/:id/file',
  schema: {
    summary: 'Upload the raw bytes of a PDF or an image',
    params,
    response: { 200: storedFileSchema.extend({ uploadState: z.literal('uploaded') }) },
  },
});

export const getDocumentLink = endpoint({
  method: 'GET',
  url: '/documents/:id/link',
  schema: {
    summary: 'A signed download link, good for 15 minutes',
    params,
    response: { 200: linkSchema },
  },
});
