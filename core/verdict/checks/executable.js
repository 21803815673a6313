import { createFailure, createPass } from '../findings.js';
import { splitOnce } from '../payloads/uriParts.js';
import { decodePercentEscapes } from '../percentEncoding.js';

// .com, .app and .js are left out: in an address they nearly always end a site's or a library's name.
const EXTENSIONS_BY_REASON = {
  phoneApp: 'apk apks apkm xapk aab ipa',
  profile: 'mobileconfig mobileprovision',
  program: `exe msi msix msixbundle appx appinstaller bat cmd scr pif cpl hta lnk reg ps1 vbs vbe jse wsf
    jar dmg pkg deb rpm appimage sh iso crx xpi`,
};
const REASON_BY_EXTENSION = new Map(
  Object.entries(EXTENSIONS_BY_REASON).flatMap(([reason, extensions]) =>
    extensions.split(/\s+/).map((extension) => [extension, reason]),
  ),
);

const DOCUMENT_EXTENSION = /^(?:pdf|docx?|xlsx?|pptx?|txt|rtf|jpe?g|png|gif|mp[34])$/;
const DOTTED_NAME = /(?:\.|%(?:25)?2e)[\w%]{2}/i;
const ARCHIVE_EXTENSION = /^(?:zip|rar|7z|gz)$/;
// Search terms, app identifiers and referrers name no download.
const NON_FILE_PARAMETER =
  /^(?:q|s|query|search\w*|text|keywords?|term|id|ref|referr?er|site|domain|utm_\w+)$/i;

function inspectFileName(fileName) {
  // Windows ignores trailing dots and spaces, and padding can push the real ending out of sight.
  const parts = fileName.toLowerCase().split('.').slice(1);
  const extensions = parts.map((part) => /^\s*([a-z\d-]*)/.exec(part)[1]).filter(Boolean);
  if (ARCHIVE_EXTENSION.test(extensions.at(-1))) extensions.pop();

  const [extension, decoy] = extensions.reverse();
  const reason = REASON_BY_EXTENSION.get(extension);
  if ((reason || extension === 'js') && DOCUMENT_EXTENSION.test(decoy)) {
    return createFailure('doubleExtension', { decoy, extension });
  }
  return reason ? createFailure(reason, { extension }) : null;
}

function getFileName(path) {
  const segments = decodePercentEscapes(decodePercentEscapes(path)).split(/[/\\]/).filter(Boolean);
  // Some file hosts serve "/app.apk/download".
  if (/^(?:download|file)$/i.test(segments.at(-1))) segments.pop();
  return (segments.at(-1) ?? '').split(/[;\0]/)[0];
}

function getParameterPath(parameter) {
  const [name, encodedValue] = parameter.includes('=') ? splitOnce(parameter, '=') : ['', parameter];
  if (NON_FILE_PARAMETER.test(name)) return '';

  const value = decodePercentEscapes(encodedValue);
  if (/^[^@/]*@[^/]*$/.test(value)) return '';
  // The value may be a Content-Disposition header, or an address, whose host is not a file name.
  return value
    .split(/filename\*?=/i)
    .pop()
    .replace(/^(?:https?:)?\/\/[^/]*/i, '')
    .split(/[?#]/)[0];
}

export const executableCheck = {
  code: 'executable',
  inspectLink({ pathname, search }) {
    if (!DOTTED_NAME.test(pathname + search)) return createPass('none');

    const parameters = [...new Set(search.slice(1).split('&'))];
    const paths = [pathname, ...parameters.filter((text) => DOTTED_NAME.test(text)).map(getParameterPath)];
    for (const path of paths) {
      const finding = inspectFileName(getFileName(path));
      if (finding) return finding;
    }
    return createPass('none');
  },
};
