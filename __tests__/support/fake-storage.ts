import type {FileAdapter, StorageAdapter} from '../../services/adapters';

const MAX_READABLE_LENGTH = 2 * 1024 * 1024;

/** Like AsyncStorage on Android, it writes a value of over 2 MB but cannot read it back. */
export class FakeStorage implements StorageAdapter {
  readonly items = new Map<string, string>();
  /** Writes and removals fail for as long as this returns true. */
  shouldFailWrite: (keys: string[]) => boolean = () => false;

  /** A write or removal takes effect at once, and resolves when this does. */
  waitAfterWrite: () => Promise<unknown> | void = () => {};

  async getItem(key: string) {
    return this.readValue(key);
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(keys.map(key => [key, this.readValue(key)]));
  }

  async getAllKeys() {
    return [...this.items.keys()];
  }

  setItem(key: string, value: string) {
    return this.setMany({[key]: value});
  }

  async setMany(items: Record<string, string>) {
    this.checkWrite(Object.keys(items));
    Object.entries(items).forEach(([key, value]) => this.items.set(key, value));
    await this.waitAfterWrite();
  }

  async removeMany(keys: string[]) {
    this.checkWrite(keys);
    keys.forEach(key => this.items.delete(key));
    await this.waitAfterWrite();
  }

  private readValue(key: string) {
    const value = this.items.get(key) ?? null;
    if (value !== null && value.length > MAX_READABLE_LENGTH) {
      throw new Error(`Row ${key} is too big to fit into CursorWindow`);
    }
    return value;
  }

  private checkWrite(keys: string[]) {
    if (this.shouldFailWrite(keys)) {
      throw new Error('Database or disk is full');
    }
  }
}

export class FakeFiles implements FileAdapter {
  documentsDirectory = '/A/Documents';
  readonly relativePaths = new Set<string>();
  readonly temporaryUris = new Set<string>();
  private createdCount = 0;

  createTemporaryFile() {
    this.createdCount += 1;
    const uri = `file:///cache/${this.createdCount}.jpg`;
    this.temporaryUris.add(uri);
    return uri;
  }

  async importFile(temporaryUri: string, relativePath: string) {
    if (!this.temporaryUris.delete(temporaryUri)) {
      throw new Error(`No file exists at ${temporaryUri}`);
    }
    this.relativePaths.add(relativePath);
  }

  async resolveUri(relativePath: string) {
    return `file://${this.documentsDirectory}/${relativePath}`;
  }

  async hasFile(relativePath: string) {
    return this.relativePaths.has(relativePath);
  }

  async listFiles(directory: string) {
    return [...this.relativePaths].filter(path =>
      path.startsWith(`${directory}/`),
    );
  }

  async deleteFile(relativePath: string) {
    this.relativePaths.delete(relativePath);
  }

  async deleteTemporaryFile(temporaryUri: string) {
    this.temporaryUris.delete(temporaryUri);
  }
}
