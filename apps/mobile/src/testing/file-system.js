// expo-file-system, on the phone's map of files.
const { files } = global.phone;
const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

export const Paths = { document: 'documents', cache: 'cache' };

export class File {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get exists() {
    return files.has(this.uri);
  }
  get size() {
    return files.get(this.uri)?.length ?? 0;
  }
  bytes = async () => new Uint8Array(files.get(this.uri));
  write(bytes) {
    // The library leaves these unescaped, and on Android hands the address to java.net.URI.
    if (/[[\]|^]/.test(this.name)) throw new Error('Illegal character in path');
    if (Buffer.byteLength(this.name) > 255) throw new Error('File name too long');
    files.set(this.uri, Buffer.from(bytes));
  }
  delete() {
    if (!files.delete(this.uri)) throw new Error('The file does not exist');
  }
  async move({ uri }) {
    if (files.has(uri)) throw new Error('The destination already exists');
    files.set(uri, files.get(this.uri));
    this.delete();
    this.uri = uri;
  }
  async upload(url, { httpMethod: method, headers, signal, onProgress }) {
    const response = await global.fetch(url, { method, headers, signal, body: files.get(this.uri) });
    onProgress({ bytesSent: this.size, totalBytes: this.size });
    return { status: response.status, body: await response.text() };
  }
  static async downloadFileAsync(url, file) {
    const response = await global.fetch(url);
    if (!response.ok) throw new Error(`response has status: ${response.status}`);
    file.write(new Uint8Array(await response.arrayBuffer()));
    return file;
  }
}

export class Directory {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list = () => [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  delete() {
    for (const file of this.list()) file.delete();
  }
}
