/**
 * Random access to a zip archive. fflate decompresses, but its own readers need every byte of the
 * archive, so the central directory is read here. Field offsets follow PKWARE's APPNOTE.TXT.
 */
import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

import type { PickedFile } from '../types/services/storage';

import { readFileChunks, splitIntoChunks } from './fileChunks';

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD_LENGTH = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
/** A 32-bit field with this value is stored in the ZIP64 extra field. */
const ZIP64_PLACEHOLDER = 0xffffffff;
const STORED_METHOD = 0;
const MAX_COMMENT_LENGTH = 0xffff;
const MAX_RECORD_LENGTH = 64 * 1024 * 1024;

interface ZipMember {
  name: string;
  isCompressed: boolean;
  checksum: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

/** Little-endian fields. Reading past the end throws a `RangeError`. */
interface BinaryRecord {
  length: number;
  getUint16(offset: number): number;
  getUint32(offset: number): number;
  getUint64(offset: number): number;
  getLatin1Text(offset: number, length: number): string;
}

async function readRecord(file: PickedFile, offset: number, length: number): Promise<BinaryRecord> {
  if (length > MAX_RECORD_LENGTH || offset + length > file.byteCount) {
    throw new RangeError(`Zip record of ${length} bytes at offset ${offset} is out of range`);
  }
  const bytes = await file.readBytes(offset, length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return {
    length: bytes.length,
    getUint16: (index) => view.getUint16(index, true),
    getUint32: (index) => view.getUint32(index, true),
    getUint64: (index) => view.getUint32(index, true) + view.getUint32(index + 4, true) * 2 ** 32,
    getLatin1Text: (index, textLength) =>
      strFromU8(bytes.subarray(index, index + textLength), true),
  };
}

async function readCentralDirectory(file: PickedFile): Promise<BinaryRecord> {
  const maxTailLength = ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH;
  const tailLength = Math.min(maxTailLength, file.byteCount);
  const tail = await readRecord(file, file.byteCount - tailLength, tailLength);

  let endOffset = tail.length - END_RECORD.length;
  while (endOffset >= 0 && tail.getUint32(endOffset) !== END_RECORD.signature) endOffset -= 1;
  if (endOffset < 0) throw new Error('The zip archive has no end of central directory record');

  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset) === ZIP64_LOCATOR.signature) {
    const end = await readRecord(file, tail.getUint64(locatorOffset + 8), ZIP64_END_RECORD_LENGTH);
    return readRecord(file, end.getUint64(48), end.getUint64(40));
  }
  return readRecord(file, tail.getUint32(endOffset + 16), tail.getUint32(endOffset + 12));
}

/** The 64-bit values of the ZIP64 field among the extra fields between the two offsets. */
function listZip64Values(
  directory: BinaryRecord,
  startOffset: number,
  endOffset: number,
): number[] {
  let offset = startOffset;
  while (offset + 4 <= endOffset) {
    const dataOffset = offset + 4;
    const dataLength = directory.getUint16(offset + 2);
    if (directory.getUint16(offset) === ZIP64_EXTRA_FIELD_ID) {
      const length = Math.floor(dataLength / 8);
      return Array.from({ length }, (_, index) => directory.getUint64(dataOffset + index * 8));
    }
    offset = dataOffset + dataLength;
  }
  return [];
}

function parseDirectoryHeader(
  directory: BinaryRecord,
  offset: number,
): { member: ZipMember; nextOffset: number } {
  if (directory.getUint32(offset) !== DIRECTORY_HEADER.signature) {
    throw new Error(`No central directory header at offset ${offset}`);
  }
  const nameOffset = offset + DIRECTORY_HEADER.length;
  const nameLength = directory.getUint16(offset + 28);
  const extraOffset = nameOffset + nameLength;
  const commentOffset = extraOffset + directory.getUint16(offset + 30);
  const zip64Values = listZip64Values(directory, extraOffset, commentOffset);

  function takeValue(fieldOffset: number): number {
    const value = directory.getUint32(offset + fieldOffset);
    return value === ZIP64_PLACEHOLDER ? (zip64Values.shift() ?? value) : value;
  }

  const member = {
    name: directory.getLatin1Text(nameOffset, nameLength),
    isCompressed: directory.getUint16(offset + 10) !== STORED_METHOD,
    checksum: directory.getUint32(offset + 16),
    // These three are in the order of the ZIP64 field.
    byteCount: takeValue(24),
    compressedByteCount: takeValue(20),
    headerOffset: takeValue(42),
  };
  return { member, nextOffset: commentOffset + directory.getUint16(offset + 32) };
}

export async function isZipArchive(file: PickedFile): Promise<boolean> {
  if (file.byteCount < LOCAL_HEADER.length) return false;
  const header = await readRecord(file, 0, LOCAL_HEADER.length);
  return header.getUint32(0) === LOCAL_HEADER.signature;
}

/** Names are decoded as Latin-1, so only their ASCII characters are reliable. */
export async function listZipMembers(file: PickedFile): Promise<ZipMember[]> {
  const directory = await readCentralDirectory(file);
  const members: ZipMember[] = [];
  let offset = 0;
  while (offset < directory.length) {
    const { member, nextOffset } = parseDirectoryHeader(directory, offset);
    members.push(member);
    offset = nextOffset;
  }
  return members;
}

async function* inflateChunks(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  const inflater = new Inflate((bytes) => outputChunks.push(...splitIntoChunks(bytes)));
  for await (const chunk of chunks) {
    inflater.push(chunk);
    yield* outputChunks.splice(0);
  }
  inflater.push(new Uint8Array(), true);
  yield* outputChunks;
}

/** Yields the content of `member`. Throws if it exceeds its declared size or fails its CRC-32. */
export async function* readZipMember(
  file: PickedFile,
  member: ZipMember,
): AsyncGenerator<Uint8Array> {
  const header = await readRecord(file, member.headerOffset, LOCAL_HEADER.length);
  const headerLength = LOCAL_HEADER.length + header.getUint16(26) + header.getUint16(28);
  const chunks = readFileChunks(
    file,
    member.headerOffset + headerLength,
    member.compressedByteCount,
  );

  // fflate exposes its CRC-32 only through this stream, which also counts the bytes.
  const verifier = new ZipPassThrough(member.name);
  verifier.ondata = () => undefined;
  for await (const chunk of member.isCompressed ? inflateChunks(chunks) : chunks) {
    verifier.push(chunk);
    if (verifier.size > member.byteCount) {
      throw new RangeError(`Zip member exceeds its declared size of ${member.byteCount} bytes`);
    }
    yield chunk;
  }
  verifier.push(new Uint8Array(), true);
  if (verifier.crc >>> 0 !== member.checksum) throw new Error('Zip member fails its CRC-32 check');
}
