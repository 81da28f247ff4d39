export interface KeyValueStorage {
  /** Resolves `null` for a missing item and rejects when the storage cannot be read. */
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
  removeItem(name: string): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(source: string): Promise<void>;
  /** Runs one statement and resolves the number of rows that it changed. */
  run(source: string, parameters?: SqlValue[]): Promise<number>;
  getAll<Row>(source: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqliteService {
  /** Opens a new, unkeyed connection. Creates the file and its directory if they are missing. */
  open(path: string): Promise<SqlConnection>;
}

/** A file that the user chose. It can be gigabytes long, so it is read by range. */
export interface PickedFile {
  name: string;
  byteCount: number;
  /** Resolves fewer than `byteCount` bytes only at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  copyTo(path: string): Promise<void>;
  /** Deletes the picker's temporary copy, where it made one. Never touches the user's file. */
  release(): Promise<void>;
}

/** Paths are absolute file-system paths, not URIs. Writing creates missing directories. */
export interface FileService {
  /** Included in the phone's backup. */
  documentDirectory: string;
  /** Excluded from the phone's backup; the system may empty it. */
  cacheDirectory: string;
  /** Resolves the size in bytes, or `null` when no file is at `path`. */
  getSize(path: string): Promise<number | null>;
  /** Resolves the names in a directory: none when it is missing. */
  listNames(directoryPath: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Rejects when a file is already at `destinationPath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Opens the system file picker, and resolves `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the share sheet. Resolves in the same way whether the user shares or cancels. */
  shareFile(path: string, mimeType: string): Promise<void>;
}
