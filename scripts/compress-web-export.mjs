// Writes a Brotli and a gzip copy of each compressible file of the web export, so that the server compresses none.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|ico|js|svg|ttf)$/;

async function compressFile(filePath) {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: 9 }));
}

const exportDirectory = process.argv[2];
const fileNames = await readdir(exportDirectory, { recursive: true });
await Promise.all(
  fileNames
    .filter((name) => COMPRESSIBLE_FILE_PATTERN.test(name))
    .map((name) => compressFile(join(exportDirectory, name))),
);
