import { disclosureSchema } from '@organizer/core/handover/disclosure';
import { periods } from '@organizer/core/handover/plan';
import { requestWaits } from '@organizer/core/handover/request';
import { limits } from '@organizer/core/limits';
import { assetFieldsSchema, valuePointSchema } from '@organizer/core/register/asset';
import { documentFieldsSchema } from '@organizer/core/register/document';
import { preferencesSchema } from '@organizer/core/register/preferences';
import { emailSchema, idSchema, lineSchema } from '@organizer/core/text/schemas';
import { z } from 'zod';

export const DATA_FILE = 'data.json';
export const FORMAT = 'personal-asset-organizer';
/** Every later version must still read this one. */
export const VERSION = 1;

export const exportSchema = z.object({
  format: z.literal(FORMAT),
  version: z.literal(VERSION),
  exportedAt: z.string(),
  owner: z.object({ name: z.string(), email: z.string(), secondAddress: z.string().nullable() }),
  preferences: preferencesSchema,
  plan: z.object({ status: z.string(), periodMonths: z.literal(periods) }),
  assets: z
    .array(
      assetFieldsSchema.extend({
        id: idSchema,
        history: z.array(valuePointSchema).max(limits.valuePointsPerAsset),
      }),
    )
    .max(limits.assets),
  /** `path` is the file's place in the ZIP, or null if the server did not have it whole. */
  documents: z
    .array(
      documentFieldsSchema.extend({
        id: idSchema,
        path: z.string().nullable(),
        sha256: z.string().nullable(),
      }),
    )
    .max(limits.documents),
  contacts: z
    .array(
      z.object({
        name: lineSchema(limits.nameLength, 'Enter a name.'),
        email: emailSchema,
        relationship: lineSchema(limits.nameLength),
        disclosure: disclosureSchema,
        requestWaitDays: z.literal(requestWaits).nullable(),
        /** As argon2, so that a move never leaves a package less guarded than it was. */
        passphraseHash: z
          .string()
          .regex(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$[\w+/$]{1,200}$/)
          .nullable(),
      }),
    )
    .max(limits.contacts),
});

export type Export = z.infer<typeof exportSchema>;
