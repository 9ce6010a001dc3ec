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
});
export type DocumentFields = z.infer<typeof documentFieldsSchema>;

export const blankDocument: DocumentFields = {
  title: '',
  folder: 'other',
  assetId: null,
  addedOn: null,
};

/** What the server found in the uploaded bytes. Only the server writes it. */
export const storedFileSchema = z.object({
  mimeType: z.string(),
  sizeBytes: z.int(),
});
export type StoredFile = z.infer<typeof storedFileSchema>;

export interface VaultDocument extends DocumentFields {
  id: string;
  /** Null until the upload has finished. */
  file: StoredFile | null;
}
