import { strToU8, zipSync } from 'fflate';

// Small Word files, written as Word writes them.

const OOXML = 'http://schemas.openxmlformats.org';

const run = (part) => (part.startsWith('<') ? part : `<w:r><w:t xml:space="preserve">${part}</w:t></w:r>`);

export const paragraph = (...parts) => `<w:p>${parts.map(run).join('')}</w:p>`;

const listed =
  (level) =>
  (...parts) =>
    paragraph(`<w:pPr><w:numPr><w:ilvl w:val="${level}"/><w:numId w:val="1"/></w:numPr></w:pPr>`, ...parts);

/** Numbered automatically, as "1." and as "(A)". */
export const [numbered, lettered] = [listed(0), listed(1)];

export const styled = (style, text) => `<w:r><w:rPr>${style}</w:rPr><w:t>${text}</w:t></w:r>`;

export const fraction = (top, bottom) =>
  `<m:oMath><m:f><m:num><m:r><m:t>${top}</m:t></m:r></m:num><m:den><m:r><m:t>${bottom}</m:t></m:r></m:den></m:f></m:oMath>`;

export const MATHTYPE =
  '<w:r><w:object><v:shape/><o:OLEObject Type="Embed" ProgID="Equation.DSMT4"/></w:object></w:r>';

export const picture = (name) =>
  `<w:r><w:drawing><wp:inline><a:graphic><a:graphicData uri="${OOXML}/drawingml/2006/picture"><pic:pic><pic:blipFill><a:blip r:embed="${name}"/></pic:blipFill></pic:pic></a:graphicData></a:graphic></wp:inline></w:drawing></w:r>`;

const cell = (lines) =>
  `<w:tc>${lines
    .split('\n')
    .map((line) => paragraph(line))
    .join('')}</w:tc>`;

export const table = (...rows) =>
  `<w:tbl><w:tblGrid>${rows[0].map(() => '<w:gridCol w:w="900"/>').join('')}</w:tblGrid>${rows.map((row) => `<w:tr>${row.map(cell).join('')}</w:tr>`).join('')}</w:tbl>`;

const NAMESPACES = Object.entries({
  w: `${OOXML}/wordprocessingml/2006/main`,
  m: `${OOXML}/officeDocument/2006/math`,
  r: `${OOXML}/officeDocument/2006/relationships`,
  a: `${OOXML}/drawingml/2006/main`,
  wp: `${OOXML}/drawingml/2006/wordprocessingDrawing`,
  pic: `${OOXML}/drawingml/2006/picture`,
  v: 'urn:schemas-microsoft-com:vml',
  o: 'urn:schemas-microsoft-com:office:office',
})
  .map(([prefix, uri]) => `xmlns:${prefix}="${uri}"`)
  .join(' ');

const relationships = (targets) =>
  `<Relationships xmlns="${OOXML}/package/2006/relationships">${targets.map(([id, type, target]) => `<Relationship Id="${id}" Type="${OOXML}/officeDocument/2006/relationships/${type}" Target="${target}"/>`).join('')}</Relationships>`;

const level = (depth, format, text) =>
  `<w:lvl w:ilvl="${depth}"><w:start w:val="1"/><w:numFmt w:val="${format}"/><w:lvlText w:val="${text}"/></w:lvl>`;

export function aWordFile(blocks, media = {}) {
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${OOXML}/package/2006/content-types"><Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>`,
    '_rels/.rels': relationships([['main', 'officeDocument', 'word/document.xml']]),
    'word/_rels/document.xml.rels': relationships(
      Object.keys(media).map((name) => [name, 'image', `media/${name}`]),
    ),
    'word/numbering.xml': `<w:numbering ${NAMESPACES}><w:abstractNum w:abstractNumId="0">${level(0, 'decimal', '%1.')}${level(1, 'upperLetter', '(%2)')}</w:abstractNum><w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num></w:numbering>`,
    'word/document.xml': `<w:document ${NAMESPACES}><w:body>${blocks.join('')}</w:body></w:document>`,
  };
  return Buffer.from(
    zipSync(
      Object.fromEntries([
        ...Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]),
        ...Object.entries(media).map(([name, bytes]) => [`word/media/${name}`, bytes]),
      ]),
    ),
  );
}

/** One question of each kind, with equations, a picture, and the key in a table at the end: B, ACD and −0.75. */
export const aWordPaper = (photo) =>
  aWordFile(
    [
      numbered('What is ', fraction('1', '2'), ' of 8?'),
      paragraph(picture('figure.jpg')),
      ...['2', '4', '6', '8'].map((option) => lettered(option)),
      numbered('Which are less than 1?'),
      paragraph('(A) ', fraction('1', '2'), ' (B) ', fraction('3', '2'), ' (C) 0 (D) 0.9'),
      numbered('Write minus ', fraction('3', '4'), ' as a decimal.'),
      paragraph('Answer Key'),
      table(['Q.', '1', '2', '3'], ['Ans.', 'B', 'A, C, D', '−0.75']),
    ],
    { 'figure.jpg': photo },
  );
