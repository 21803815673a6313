import { mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from './expoCli.mjs';
import { exportPhoneBundles, listBundledPackageDirectories } from './exportPhoneBundles.mjs';

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'assets/licences.generated.json');
const COPYRIGHT_LINE = /^[ *#]*(Copyright:? +(?:\(c\)|©|\d{4}|[A-Z][a-z]+ [A-Z]).*)$/gm;
const INTER_FONT = { name: 'Inter', license: 'OFL-1.1', directory: 'assets/fonts' };

function readPackage(directory) {
  const { name, license } = JSON.parse(
    readFileSync(path.join(ROOT_DIRECTORY, directory, 'package.json'), 'utf8'),
  );
  return { name, license: license.replace('MIT/X11', 'MIT'), directory };
}

function readLicenceFile(directory) {
  const absoluteDirectory = path.join(ROOT_DIRECTORY, directory);
  const fileName = readdirSync(absoluteDirectory).find((name) => /^(MIT-)?licen[cs]e/i.test(name));
  return fileName
    ? readFileSync(path.join(absoluteDirectory, fileName), 'utf8')
        .replaceAll('\r', '')
        .replaceAll('(C)', '(c)')
    : '';
}

function unwrapParagraphs(text) {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=*]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean)
    .join('\n\n');
}

/** Each licence's text appears once, with the name and copyright line of every work under it. */
function groupByLicence(works) {
  const groups = new Map();
  for (const { name, license: licence, directory } of works) {
    const fileText = readLicenceFile(directory);
    const group = groups.get(licence) ?? { licence, text: '', works: [] };
    group.text ||= unwrapParagraphs(fileText.replace(COPYRIGHT_LINE, ''));
    const copyright = [...fileText.matchAll(COPYRIGHT_LINE)].map((match) => match[1].trim()).join('\n');
    if (!group.works.some((work) => work.name === name)) group.works.push({ name, copyright });
    groups.set(licence, group);
  }
  return [...groups.values()].sort((first, second) => first.works.length - second.works.length);
}

const exportDirectory = mkdtempSync(path.join(tmpdir(), 'wary-export-'));
const packageDirectories = listBundledPackageDirectories(await exportPhoneBundles(exportDirectory));
rmSync(exportDirectory, { recursive: true });

const works = [INTER_FONT, ...packageDirectories.map(readPackage)].sort((first, second) =>
  first.name.localeCompare(second.name),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(groupByLicence(works), null, 1)}\n`);
console.log(`Wrote ${works.length} works to ${path.relative(ROOT_DIRECTORY, OUTPUT_PATH)}`);
