// Scans tags instead of building a document, because a long packet arrives cut and so is not well-formed.
const MAX_NODE_COUNT = 2000;
const OPENING_TAG = /<([\w.:-]+)(\s[^<>]*)?(?:>([^<]*)|$)/g;
const ATTRIBUTE = /\s([\w.:-]+)=(?:"([^"]*)"|'([^']*)')/g;

function createField(qualifiedName, value) {
  return {
    key: qualifiedName.slice(qualifiedName.indexOf(':') + 1),
    text: value.replace(/&(?:quot|#34|#x22);/g, '"').trim(),
  };
}

/** Lists the properties of an XMP packet as `{ key, text }`; `key` has no namespace prefix. */
export function parseXmp(packet) {
  const fields = [];
  let propertyName = '';
  let nodeCount = 0;
  for (const [, tagName, attributes = '', content = ''] of packet.matchAll(OPENING_TAG)) {
    // rdf:Alt, rdf:Seq and rdf:li only wrap the values of the enclosing property.
    if (!tagName.startsWith('rdf:')) propertyName = tagName;
    if (content.trim()) fields.push(createField(propertyName, content));
    for (const [, name, doubleQuoted, singleQuoted] of attributes.matchAll(ATTRIBUTE)) {
      fields.push(createField(name === 'rdf:resource' ? propertyName : name, doubleQuoted ?? singleQuoted));
      if (++nodeCount >= MAX_NODE_COUNT) break;
    }
    if (++nodeCount >= MAX_NODE_COUNT) break;
  }
  return fields;
}
