import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import split from 'split2';

export const MAX_RECORD_LENGTH = 8_000_000;

const GZIP_MAGIC = Buffer.from([0x1f, 0x8b]);
// The lookahead keeps a CRLF that spans two chunks from counting as two line ends.
const LINE_END = /\r?\n|\r(?=[^\n])/;

/** Resolves to a stream of the file's text, decompressed and passed through `parser`. */
export async function openTextStream(filePath, encoding, parser) {
  const isGzip = GZIP_MAGIC.equals(await buffer(createReadStream(filePath, { end: 1 })));
  const decoder = new TextDecoder(encoding, { fatal: true });

  async function* decodeChunks(chunks) {
    for await (const chunk of chunks) yield decoder.decode(chunk, { stream: true });
    yield decoder.decode();
  }

  // pipeline destroys `parser` with any error, so the consumer's loop receives it and the callback need not.
  const byteStreams = [createReadStream(filePath), ...(isGzip ? [createGunzip()] : [])];
  return pipeline(...byteStreams, decodeChunks, parser, () => {});
}

/** Yields `{ line, lineNumber }` for each line that is not blank. */
export async function* readLines(filePath, encoding) {
  const splitter = split(LINE_END, undefined, { maxLength: MAX_RECORD_LENGTH });
  let lineNumber = 0;
  for await (const line of await openTextStream(filePath, encoding, splitter)) {
    lineNumber += 1;
    if (line.trim() !== '') yield { line, lineNumber };
  }
}
