/** Private files under flat names that the server makes up. Nothing here has a public address. */
export interface FileStore {
  /** Resolves once the file would survive a crash. */
  write: (name: string, bytes: Buffer) => Promise<void>;
  read: (name: string) => Promise<Buffer | undefined>;
  /** Removing a file that is not there succeeds. */
  remove: (name: string) => Promise<void>;
}
