import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendar-date';
import { limits } from '../limits';
import { idSchema, lineSchema } from '../text/schemas';

export const folders = ['contracts', 'insurance', 'property', 'identity', 'other'] as const;
export type Folder = (typeof folders)[number];

export const folderNames: Record<Folder, string> = {
  contracts: 'Contracts',
  insurance: 'Insurance',
  property: 'Property',
  identity: 'Identity',
  other: 'Other',
};

/** The details that the owner can edit. */
export const documentFieldsSchema = z.strictObject({
  title: lineSchema(limits.titleLength, 'Enter a title.'),
  folder: z.enum(folders, 'Choose a folder.'),
  assetId: idSchema.nullable(),
  addedOn: calendarDateSchema.nullable(),
  expiresOn: calendarDateSchema.nullable(),
});
export type DocumentFields = z.infer<typeof documentFieldsSchema>;

export const blankDocument: DocumentFields = {
  title: '',
  folder: 'other',
  assetId: null,
  addedOn: null,
  expiresOn: null,
};

/** What the server found in the uploaded bytes. Only the server writes it. */
export const storedFileSchema = z.object({
  mimeType: z.string(),
  sizeBytes: z.int(),
});
export type StoredFile = z.infer<typeof storedFileSchema>;

const readingProblems = ['password', 'unreadable'] as const;

/** The same for the owner, with what the server has since read from it. */
export const ownFileSchema = storedFileSchema.extend({
  sha256: z.string().optional(),
  reading: z.object({ pages: z.int(), problem: z.enum(readingProblems).optional() }).optional(),
});
export type OwnFile = z.infer<typeof ownFileSchema>;

export interface VaultDocument extends DocumentFields {
  id: string;
  /** Null until the upload has finished. */
  file: OwnFile | null;
}
