// The part of `expo-file-system` that exports use. It throws where the native module throws.

/** File contents by URI. */
export const files = new Map();
const directoryUris = new Set();

export function resetFileSystem() {
  files.clear();
  directoryUris.clear();
}

function joinUri(segments) {
  return segments.map((segment) => segment.uri ?? segment).join('/');
}

export class Directory {
  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return directoryUris.has(this.uri);
  }

  create() {
    if (this.exists) throw new Error(`Directory ${this.uri} already exists`);
    directoryUris.add(this.uri);
  }

  delete() {
    if (!directoryUris.delete(this.uri)) throw new Error(`Directory ${this.uri} does not exist`);
    for (const uri of files.keys()) if (uri.startsWith(`${this.uri}/`)) files.delete(uri);
  }
}

export class File {
  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  async write(content) {
    const parentUri = this.uri.slice(0, this.uri.lastIndexOf('/'));
    if (!directoryUris.has(parentUri)) throw new Error(`Directory ${parentUri} does not exist`);
    files.set(this.uri, content);
  }

  async move(destination) {
    if (files.has(destination.uri)) throw new Error(`File ${destination.uri} already exists`);
    await destination.write(files.get(this.uri));
    files.delete(this.uri);
    this.uri = destination.uri;
  }
}

export const Paths = { cache: new Directory('file:///cache') };
