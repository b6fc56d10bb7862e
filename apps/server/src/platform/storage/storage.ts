/** Files by key. Keys are made by the server, never by a member, and hold no slash. */
export interface Storage {
  /** Durable once it resolves. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Buffer | null>;
  /** A missing file is no error. */
  remove(key: string): Promise<void>;
}
