import { z } from 'zod';
import { disclosureSchema } from '../handover/disclosure';
import { packageSchema } from '../handover/package';
import { passphraseSchema } from '../handover/passphrase';
import { requestWaits } from '../handover/request';
import { limits } from '../limits';
import { emailSchema, idSchema, lineSchema } from '../text/schemas';
import { endpoint } from './endpoint';
import { doneSchema, linkSchema } from './problem';

const params = z.object({ id: idSchema });

const requestWaitDays = z.literal(requestWaits, 'Choose 7, 14 or 30 days.').nullable();

const personSchema = z.object({
  name: lineSchema(limits.nameLength, 'Enter a name.'),
  email: emailSchema,
  relationship: lineSchema(limits.nameLength).optional(),
});

const contactViewSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  relationship: z.string(),
  verifiedAt: z.string().nullable(),
  createdAt: z.string(),
  /** They said no, or did not answer the yearly question. Neither undoes a confirmation. */
  doubt: z.enum(['declined', 'silent']).nullable(),
  disclosure: disclosureSchema,
  /** Changes with the disclosure. */
  revision: z.string(),
  /** Null while they may not ask early. */
  requestWaitDays,
  hasPassphrase: z.boolean(),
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
  config: { needsRecentSignIn: true },
  schema: {
    summary: 'Name a contact and invite them to confirm. Nothing is shared until it is chosen',
    body: personSchema,
    response: { 200: contactViewSchema },
  },
});

export const editContact = endpoint({
  method: 'PUT',
  url: '/contacts/:id',
  config: { needsRecentSignIn: true },
  schema: {
    summary: 'Change a contact’s details. A new address ends their access, and must be confirmed',
    params,
    body: personSchema,
    response: { 200: doneSchema },
  },
});

export const putAccess = endpoint({
  method: 'PUT',
  url: '/contacts/:id/access',
  schema: {
    summary:
      'Let a contact ask early, or set their passphrase. Null turns either off. Easier access needs a recent sign-in',
    params,
    body: z.object({
      requestWaitDays: requestWaitDays.optional(),
      passphrase: passphraseSchema.nullish(),
    }),
    response: { 200: doneSchema },
  },
});

export const rehearse = endpoint({
  method: 'POST',
  url: '/contacts/:id/rehearsal',
  schema: {
    summary: 'Send the owner the mails that this contact would get',
    params,
    response: { 200: doneSchema },
  },
});

export const getLetterLink = endpoint({
  method: 'GET',
  url: '/contacts/:id/letter',
  schema: {
    summary: 'A link to a one-page PDF that tells the contact what to expect',
    params,
    response: { 200: linkSchema },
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
    summary:
      'Choose what a contact receives. With `revision`, only if that is still the current one. Sharing more needs a recent sign-in',
    params,
    body: disclosureSchema.extend({ revision: z.string().max(100).optional() }),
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
