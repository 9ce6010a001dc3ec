import { z } from 'zod';
import { limits } from '../limits';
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

/** A JPEG as a data URI, which no cache on the way keeps. */
const pictureSchema = z.object({ uri: z.string(), width: z.int(), height: z.int() });
export type Picture = z.infer<typeof pictureSchema>;

export const getThumbnail = endpoint({
  method: 'GET',
  url: '/documents/:id/thumbnail',
  schema: {
    summary: 'A small picture of the first page, once the file has been read',
    params,
    response: { 200: pictureSchema },
  },
});

export const drawPage = endpoint({
  method: 'POST',
  url: '/documents/:id/page',
  schema: {
    summary: 'A picture of one page, upright. A PDF’s password is used for this, and not kept',
    params,
    body: z.object({
      page: z.int().min(1).default(1),
      password: z.string().max(limits.lineLength).optional(),
    }),
    response: { 200: pictureSchema.extend({ pages: z.int() }) },
  },
});

const querySchema = z.object({
  query: z.string().max(limits.lineLength, `Search for at most ${limits.lineLength} characters.`),
});
const snippetSchema = z.array(z.object({ text: z.string(), isMatch: z.boolean() }));

export const searchDocuments = endpoint({
  method: 'POST',
  url: '/documents/search',
  schema: {
    summary: 'Find documents whose title and text hold every word, ignoring case and accents',
    body: querySchema,
    response: {
      200: z.object({
        /** A long list comes without snippets. */
        matches: z.array(z.object({ id: z.string(), snippet: snippetSchema.optional() })),
      }),
    },
  },
});

export const getSnippet = endpoint({
  method: 'POST',
  url: '/documents/:id/snippet',
  schema: {
    summary: 'The passage of one document that a search matches',
    params,
    body: querySchema,
    response: { 200: z.object({ snippet: snippetSchema }) },
  },
});
