/** The phone's disk, by address. */
export const disk = new Map<string, Uint8Array>();

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
  private get held() {
    return [...disk.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.held.length > 0;
  }
  get contentUri() {
    return this.uri.replace('file:', 'content:');
  }
  get size() {
    return disk.get(this.uri).length;
  }
  open() {
    return { readBytes: (count: number) => disk.get(this.uri).subarray(0, count), close() {} };
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  list() {
    return this.held.map((uri) => new Entry(uri));
  }
  async bytes() {
    return disk.get(this.uri);
  }
  create() {}
  write(bytes: Uint8Array) {
    disk.set(this.uri, bytes);
  }
  delete() {
    this.held.forEach((uri) => disk.delete(uri));
  }
}

export { Entry as Directory, Entry as File };
export const Paths = { cache: new Entry('file:///cache'), document: new Entry('file:///document') };
