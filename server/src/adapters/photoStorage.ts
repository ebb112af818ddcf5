export interface PhotoStorage {
  writeFile(fileName: string, content: Buffer): Promise<void>;
  /** Returns null when the file does not exist. */
  readFile(fileName: string): Promise<Buffer | null>;
  /** Succeeds when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
}
