/** The part of expo-file-system that the adapters use, in memory. */

const contentsByUri = new Map();
const directoryUris = new Set();

export const Paths = { cache: 'file:///cache', document: 'file:///documents' };

export const listFileUris = () => [...contentsByUri.keys()];

export function resetFileSystem() {
  contentsByUri.clear();
  directoryUris.clear();
}

const joinUri = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return [...directoryUris].some(this.containsUri);
  }

  containsUri = (uri) => `${uri}/`.startsWith(`${this.uri}/`);

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists.`);
    directoryUris.add(this.uri);
  }

  delete() {
    for (const uri of listFileUris().filter(this.containsUri)) contentsByUri.delete(uri);
    for (const uri of [...directoryUris].filter(this.containsUri)) directoryUris.delete(uri);
  }
}

export class File {
  static downloadFileAsync = jest.fn();

  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return contentsByUri.has(this.uri);
  }

  get parentDirectory() {
    return new Directory(this.uri.replace(/\/[^/]+$/, ''));
  }

  async text() {
    return contentsByUri.get(this.uri);
  }

  write(content) {
    if (!this.parentDirectory.exists) throw new Error(`The directory of ${this.uri} is missing.`);
    contentsByUri.set(this.uri, content);
  }

  delete() {
    if (!contentsByUri.delete(this.uri)) throw new Error(`${this.uri} does not exist.`);
  }

  moveSync(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists.`);
    destination.write(contentsByUri.get(this.uri));
    this.delete();
  }
}
