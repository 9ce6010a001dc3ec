import { ADMIN_TOKEN } from './live-server';

export const PASSWORD = 'quiet harbor lantern';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  kind: string;
}

export const codeIn = (mail?: Pick<Mail, 'text'>): string =>
  /Your code: (\d+)/.exec(mail?.text ?? '')?.[1] ?? '';
export const linkIn = (mail?: Pick<Mail, 'text'>): string => /http\S+/.exec(mail?.text ?? '')?.[0] ?? '';

/** Talks to a running server over HTTP, as its operator and as its owners. Any refusal throws. */
export function clientOf(url: string, request: typeof fetch = fetch) {
  const callerWith = (token?: string) => async (method: string, path: string, body?: object) => {
    const isBytes = ArrayBuffer.isView(body);
    const response = await request(url + path, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(body && !isBytes && { 'content-type': 'application/json' }),
      },
      body: isBytes ? (body as BodyInit) : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path}: ${text}`);
    return JSON.parse(text);
  };
  const admin = callerWith(ADMIN_TOKEN);

  const mailTo = async (address: string, kind: string): Promise<Mail[]> =>
    (await admin('GET', '/admin/outbox')).messages.filter(
      (mail: Mail) => mail.to === address && mail.kind === kind,
    );

  async function signUp(email: string, name = 'Margaret Ellis') {
    await callerWith()('POST', '/auth/sign-up', { email, name, password: PASSWORD });
    const code = codeIn((await mailTo(email, 'code')).at(-1));
    return ownerWith(email, await callerWith()('POST', '/auth/code/verify', { email, code }));
  }

  const signIn = async (email: string) =>
    ownerWith(email, await callerWith()('POST', '/auth/sign-in', { email, password: PASSWORD }));

  function ownerWith(email: string, { accessToken }: { accessToken: string }) {
    const call = callerWith(accessToken);
    return {
      email,
      accessToken,
      call,
      /** Every record, by its id. */
      async pull() {
        const records = new Map();
        for (let page = { cursor: 0, more: true, records: [] as { id: string }[] }; page.more; ) {
          page = await call('GET', `/assets?after=${page.cursor}`);
          for (const record of page.records) records.set(record.id, record);
        }
        return records;
      },
      /** Null if the server does not have the file. */
      async download(id: string): Promise<Buffer | null> {
        const link = await call('GET', `/documents/${id}/link`).catch(() => null);
        return link && Buffer.from(await (await request(url + new URL(link.url).pathname)).arrayBuffer());
      },
      push: (...changes: object[]) => call('PUT', '/assets', { changes }),
      async upload(
        details: { title: string; folder?: string; assetId?: string },
        bytes: Uint8Array,
      ): Promise<string> {
        const { id } = await call('POST', '/documents', {
          id: crypto.randomUUID(),
          folder: 'contracts',
          sizeBytes: bytes.length,
          ...details,
        });
        await call('PUT', `/documents/${id}/file`, bytes);
        return id;
      },
      async addContact(
        person: { name: string; email: string; relationship?: string },
        { confirmed = true, disclosure = {} } = {},
      ): Promise<string> {
        const { id } = await call('POST', '/contacts', person);
        await call('PUT', `/contacts/${id}/disclosure`, disclosure);
        if (confirmed)
          await request(linkIn((await mailTo(person.email, 'invitation')).at(-1)), { method: 'POST' });
        return id;
      },
    };
  }

  return { admin, mailTo, signUp, signIn, ownerWith, runJob: () => admin('POST', '/admin/job') };
}

export type Client = ReturnType<typeof clientOf>;
export type ClientOwner = Awaited<ReturnType<Client['signUp']>>;
