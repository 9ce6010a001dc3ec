import { z } from 'zod';
import { disclosureSchema } from '../handover/disclosure';
import { packageSchema } from '../handover/package';
import { limits } from '../limits';
import { emailSchema, idSchema, lineSchema } from '../text/schemas';
import { endpoint } from './endpoint';
import { doneSchema } from './problem';

const params = z.object({ id: idSchema });

const contactViewSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  relationship: z.string(),
  verifiedAt: z.string().nullable(),
  createdAt: z.string(),
  disclosure: disclosureSchema,
  /** The latest release to this contact. */
  grant: z
    .object({ releasedAt: z.string(), openedAt: z.string().nullable(), isOpen: z.boolean() })
    .nullable(),
});
export type ContactView = z.infer<typeof contactViewSchema>;

export const listContacts = endpoint({
  method: 'GET',
  url: '/contacts',
  schema: {
    summary: 'The trusted contacts',
    response: { 200: z.object({ contacts: z.array(contactViewSchema) }) },
  },
});

export const addContact = endpoint({
  method: 'POST',
  url: '/contacts',
  schema: {
    summary: 'Name a contact and invite them to confirm. Nothing is shared until it is chosen',
    body: z.object({
      name: lineSchema(limits.nameLength, 'Enter a name.'),
      email: emailSchema,
      relationship: lineSchema(limits.nameLength).optional(),
    }),
    response: { 200: contactViewSchema },
  },
});

export const removeContact = endpoint({
  method: 'DELETE',
  url: '/contacts/:id',
  schema: { summary: 'Remove a contact and close their access', params, response: { 200: doneSchema } },
});

export const inviteAgain = endpoint({
  method: 'POST',
  url: '/contacts/:id/invitation',
  schema: { summary: 'Send the invitation again', params, response: { 200: doneSchema } },
});

export const putDisclosure = endpoint({
  method: 'PUT',
  url: '/contacts/:id/disclosure',
  schema: {
    summary: 'Choose what a contact receives',
    params,
    body: disclosureSchema,
    response: { 200: doneSchema },
  },
});

export const previewPackage = endpoint({
  method: 'GET',
  url: '/contacts/:id/preview',
  schema: { summary: 'Exactly what the contact would receive now', params, response: { 200: packageSchema } },
});

export const revokeGrant = endpoint({
  method: 'DELETE',
  url: '/contacts/:id/grant',
  schema: { summary: 'Close what was released to a contact, at once', params, response: { 200: doneSchema } },
});
