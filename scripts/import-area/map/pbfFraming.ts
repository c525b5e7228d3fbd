const LENGTH_PREFIX_BYTES = 4;
const MAX_VARINT_BYTES = 5;
const VARINT_CONTINUATION_BIT = 0x80;

/** Decodes `datasize`, the varint that ends a BlobHeader, from its most significant byte back. */
function readBlobSize(header: Buffer): number {
  const [lastByte = 0, ...precedingBytes] = [...header.subarray(-MAX_VARINT_BYTES)].reverse();
  let size = lastByte;
  for (const byte of precedingBytes) {
    if (byte < VARINT_CONTINUATION_BIT) break;
    size = size * VARINT_CONTINUATION_BIT + (byte - VARINT_CONTINUATION_BIT);
  }
  return size;
}

/** Tests that an .osm.pbf file ends where its last block ends. Each is a length, header and blob. */
export function hasCompleteBlocks(file: Buffer): boolean {
  let offset = 0;
  while (offset + LENGTH_PREFIX_BYTES <= file.length) {
    const headerStart = offset + LENGTH_PREFIX_BYTES;
    const headerEnd = headerStart + file.readUInt32BE(offset);
    offset = headerEnd + readBlobSize(file.subarray(headerStart, headerEnd));
  }
  return offset === file.length;
}
