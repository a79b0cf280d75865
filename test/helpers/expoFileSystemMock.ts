// The part of expo-file-system that the app calls. It throws wherever the Android module does.

/** Contents by URI; null is a directory. */
export const nativeFiles = new Map<string, Buffer | null>();

export const FileMode = { ReadOnly: 'r' };
export const Paths = { document: 'file:///files', cache: 'file:///cache' };

class NativePath {
  readonly uri: string;

  constructor(...segments: (string | NativePath)[]) {
    this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get exists() {
    return nativeFiles.has(this.uri);
  }

  delete() {
    this.assertExists();
    for (const uri of nativeFiles.keys()) {
      if (`${uri}/`.startsWith(`${this.uri}/`)) nativeFiles.delete(uri);
    }
  }

  protected assertExists() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
  }
}

export class File extends NativePath {
  get size() {
    return nativeFiles.get(this.uri)?.length ?? null;
  }

  write(content: string, { encoding = 'utf8', append = false } = {}) {
    const earlierBytes = append && this.exists ? [this.readAll()] : [];
    this.store(Buffer.concat([...earlierBytes, Buffer.from(content, encoding)]));
  }

  async base64() {
    return this.readAll().toString('base64');
  }

  async copy(destination: File, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error('destination already exists');
    destination.store(this.readAll());
  }

  open() {
    const bytes = this.readAll();
    return {
      offset: 0,
      readBytes(length: number) {
        return bytes.subarray(this.offset, this.offset + length);
      },
      close: () => undefined,
    };
  }

  private readAll() {
    this.assertExists();
    return nativeFiles.get(this.uri) as Buffer;
  }

  private store(bytes: Buffer) {
    const parentUri = this.uri.slice(0, this.uri.lastIndexOf('/'));
    if (!nativeFiles.has(parentUri)) throw new Error(`${parentUri} does not exist`);
    nativeFiles.set(this.uri, bytes);
  }
}

export class Directory extends NativePath {
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    nativeFiles.set(this.uri, null);
  }

  list() {
    this.assertExists();
    const uris = [...nativeFiles.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return uris.map((uri) => new File(uri));
  }
}
