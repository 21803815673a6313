import xss from 'xss';

const splitWords = (text) => text.trim().split(/\s+/);

const ALLOWED_ELEMENTS = splitWords(`
  html head title body template header footer main nav section article aside address div span p br hr wbr
  h1 h2 h3 h4 h5 h6 hgroup blockquote pre code kbd samp var q cite abbr dfn time data mark ins del
  a b i u s em strong small big sub sup bdi bdo ruby rt rp center font strike tt nobr
  ul ol li menu dl dt dd details summary dialog figure figcaption picture img map area
  table caption colgroup col thead tbody tfoot tr th td
  form fieldset legend label input textarea select optgroup option button meter progress
  svg g defs symbol use desc path rect circle ellipse line polyline polygon text tspan
  lineargradient radialgradient stop clippath mask`);

const ALLOWED_ATTRIBUTES = new Set(
  splitWords(`
    id class style title lang dir role hidden open alt width height name type value placeholder for
    checked selected min max start reversed colspan rowspan span scope usemap shape coords
    align valign bgcolor color text face size border cellpadding cellspacing nowrap
    viewbox preserveaspectratio d points x y x1 y1 x2 y2 cx cy r rx ry transform opacity offset stop-color
    fill fill-rule clip-rule clip-path mask stroke stroke-width stroke-linecap stroke-linejoin
    font-size text-anchor`),
);

// Stylesheets select on these.
const INERT_ATTRIBUTE = /^(aria|data)-[\w-]+$/;

const URL_PATTERN_BY_ATTRIBUTE = new Map([
  ['a href', /^(https?:|#)/],
  ['area href', /^(https?:|#)/],
  ['img src', /^(wary-resource:|data:)/i],
  ['use href', /^#/],
  ['use xlink:href', /^#/],
]);

const FORM_CONTROL_START = /<(input|textarea|select|button)\b/g;

function filterAttribute(elementName, name, value) {
  const isAllowed =
    ALLOWED_ATTRIBUTES.has(name) ||
    INERT_ATTRIBUTE.test(name) ||
    URL_PATTERN_BY_ATTRIBUTE.get(`${elementName} ${name}`)?.test(value);
  return isAllowed ? `${name}="${xss.escapeAttrValue(value)}"` : '';
}

const filter = new xss.FilterXSS({
  allowList: Object.fromEntries(ALLOWED_ELEMENTS.map((name) => [name, []])),
  onTagAttr: filterAttribute,
  // Keeps the content of removed elements, which shows <noscript> and the text in custom elements.
  stripIgnoreTag: true,
});

/** Keeps only allowlisted elements and attributes, and disables every form control. */
export function sanitizeMarkup(markup) {
  return filter.process(markup).replace(FORM_CONTROL_START, '<$1 disabled');
}
