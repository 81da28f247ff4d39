import type { PickedFile } from '../types/services/storage';

/** Each read opens the file again, so reads are much longer than chunks. */
const READ_BYTE_COUNT = 1024 * 1024;
/** Short enough to decompress and convert without a visible pause. */
const CHUNK_BYTE_COUNT = 16 * 1024;

export function* splitIntoChunks(bytes: Uint8Array): Generator<Uint8Array> {
  for (let index = 0; index < bytes.length; index += CHUNK_BYTE_COUNT) {
    yield bytes.subarray(index, index + CHUNK_BYTE_COUNT);
  }
}

/** Yields a range of `file` in order, and stops early at the end of the file. */
export async function* readFileChunks(
  file: PickedFile,
  startOffset: number,
  byteCount: number,
): AsyncGenerator<Uint8Array> {
  const endOffset = Math.min(startOffset + byteCount, file.byteCount);
  for (let offset = startOffset; offset < endOffset; offset += READ_BYTE_COUNT) {
    yield* splitIntoChunks(
      await file.readBytes(offset, Math.min(READ_BYTE_COUNT, endOffset - offset)),
    );
  }
}
