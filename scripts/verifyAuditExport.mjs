import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { verifyExport } from '@wary/core/audit';

const EXIT_CODES = { intact: 0, broken: 1, unreadable: 2 };

const computeSha256 = (text) => createHash('sha256').update(text).digest('hex');

async function verifyFile(filePath) {
  const { entryCount, headHash, firstBreak } = await verifyExport(
    await readFile(filePath, 'utf8'),
    computeSha256,
  );
  if (firstBreak) {
    console.log(`Chain break at entry ${firstBreak.seq}: ${firstBreak.reason}`);
    return EXIT_CODES.broken;
  }
  console.log(`Intact through entry ${entryCount}, head ${headHash}`);
  return EXIT_CODES.intact;
}

const filePaths = process.argv.slice(2);
try {
  if (filePaths.length !== 1) throw new Error('Usage: npm run audit:verify -- FILE');
  process.exitCode = await verifyFile(filePaths[0]);
} catch (error) {
  console.error(error.message);
  process.exitCode = EXIT_CODES.unreadable;
}
