import cookie from '@fastify/cookie';
import { HOUR } from '@organizer/core/dates/instant';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { getOwner } from '../account/owners';
import { findContact } from '../contacts/contacts';
import { sendDocument } from '../documents/download';
import type { Context } from '../platform/context';
import type { App } from '../platform/http/app-type';
import { sendAttachment } from '../platform/http/attachment';
import { notFound } from '../platform/http/errors';
import { readToken } from '../platform/keys/codes';
import { withoutSpacing } from '../platform/pages/form-field';
import { linkedPage, sendPage, servePages } from '../platform/pages/page';
import { spend, type Throttle } from '../platform/throttle';
import { closedPage, codePage, codeSentPage, expiredPage, suspendedPage } from './code-pages';
import { type Access, enter, isPass, passFor, recordVisit } from './entry';
import { findGrant, isOpen, isRenewable, isSuspended, releasedBy, renewCode } from './grants';
import { packageFor } from './package';
import { packagePage } from './package-page';

const COOKIE = 'organizer_release';
const newCodes: Throttle = { name: 'release codes', max: 3, window: HOUR };
const fullDownloads: Throttle = { name: 'full downloads', max: 20, window: HOUR };

type Visit = FastifyRequest & { params: { token: string } };

export async function releaseRoutes(app: App, ctx: Context): Promise<void> {
  await servePages(app, ctx);
  await app.register(cookie);
  const pathOf = ({ params }: Visit) => `/release/${params.token}`;

  async function accessOf({ params }: Visit): Promise<Access | undefined> {
    const grant = await findGrant(ctx.db, readToken(ctx.keys, 'release', params.token)[0] ?? '');
    const contact = grant && (await findContact(ctx, ctx.db, grant.contact_id));
    return contact && { grant, contact };
  }

  async function askForCode(
    visit: Visit,
    reply: FastifyReply,
    access: Access | undefined,
    status: number,
    attempt = {},
  ) {
    if (!access) return sendPage(reply, closedPage, 410);
    const { grant, contact } = access;
    if (isSuspended(ctx, grant)) return sendPage(reply, suspendedPage, 503);
    const [path, renewable] = [pathOf(visit), await isRenewable(ctx, ctx.db, grant)];
    if (!isOpen(ctx, grant)) return sendPage(reply, renewable ? expiredPage(path) : closedPage, 410);
    const needsPassphrase = contact.passphraseHash !== null;
    return sendPage(
      reply,
      codePage({ path, openUntil: grant.expires_at ?? 0, renewable, needsPassphrase, ...attempt }),
      status,
    );
  }

  /** Checked on every page and download, so that revoking works at once. Null once it has answered with the code page. */
  async function opened(visit: Visit, reply: FastifyReply, statusIfClosed: number) {
    const access = await accessOf(visit);
    if (!access || !isOpen(ctx, access.grant) || !isPass(ctx, access, visit.cookies[COOKIE] ?? '')) {
      await askForCode(visit, reply, access, statusIfClosed);
      return null;
    }
    const { grant, contact } = access;
    const names = {
      ownerName: (await getOwner(ctx, ctx.db, grant.owner_id)).name,
      contactName: contact.name,
    };
    return { grant, contact, names, contents: await packageFor(ctx, contact, await releasedBy(ctx, grant)) };
  }

  app.get('/release/:token', linkedPage, async (visit, reply) => {
    const access = await opened(visit, reply, 200);
    if (!access) return reply;
    return sendPage(
      reply,
      packagePage(access.contents, {
        ...access.names,
        path: pathOf(visit),
        openUntil: access.grant.expires_at ?? 0,
      }),
    );
  });

  const body = z.object({
    code: z.string().max(100, 'Enter the 8 digits from the e-mail.').default(''),
    passphrase: z.string().max(400, 'That passphrase is too long.').default(''),
  });
  app.post(
    '/release/:token',
    { ...linkedPage, schema: { ...linkedPage.schema, body } },
    async (visit, reply) => {
      const [access, { code, passphrase }] = [await accessOf(visit), visit.body];
      if (!access || !isOpen(ctx, access.grant)) return askForCode(visit, reply, access, 410);
      const refusal = await enter(ctx, access, { code: withoutSpacing(code), passphrase });
      if (refusal) return askForCode(visit, reply, access, 403, { typed: code, refusal });
      return reply
        .setCookie(COOKIE, passFor(ctx, access), {
          path: pathOf(visit),
          httpOnly: true,
          sameSite: 'lax',
          secure: ctx.config.isHttps,
        })
        .redirect(pathOf(visit), 303);
    },
  );

  // A phone may load a form's address again when its reader comes back from the mail app.
  app.get('/release/:token/new-code', linkedPage, ({ params }, reply) =>
    reply.redirect(`/release/${encodeURIComponent(params.token)}`),
  );

  app.post('/release/:token/new-code', linkedPage, async (visit, reply) => {
    const access = await accessOf(visit);
    if (access) await spend(ctx, newCodes, access.grant.id);
    return access && (await renewCode(ctx, access.grant))
      ? sendPage(
          reply,
          codeSentPage({ path: pathOf(visit), needsPassphrase: access.contact.passphraseHash !== null }),
        )
      : askForCode(visit, reply, access, 410);
  });

  const params = linkedPage.schema.params.extend({ id: z.string() });
  app.get('/release/:token/documents/:id', { ...linkedPage, schema: { params } }, async (visit, reply) => {
    const access = await opened(visit, reply, 403);
    if (!access) return reply;
    const document = access.contents.documents.find(({ id }) => id === visit.params.id);
    if (!document) throw notFound('document');
    await recordVisit(ctx, access, 'downloaded', `“${document.title}”`);
    return sendDocument(ctx, reply, access.grant.owner_id, document);
  });

  app.get('/release/:token/everything', linkedPage, async (visit, reply) => {
    const access = await opened(visit, reply, 403);
    if (!access) return reply;
    await spend(ctx, fullDownloads, access.grant.id);
    const { packageZip } = await import('./package-zip');
    const zip = await packageZip(ctx, access.grant.owner_id, access.contents, access.names);
    await recordVisit(ctx, access, 'downloaded', 'everything');
    return sendAttachment(reply, zip);
  });
}
