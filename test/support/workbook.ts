import { strToU8, zipSync } from 'fflate';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const EXCEL_DAYS_TO_1970 = 25_569;

export const CHART_SHEET = '<chartsheet><sheetViews/></chartsheet>';

function cellXml(value, place) {
  if (value instanceof Date)
    return `<c r="${place}" s="1"><v>${value.getTime() / 86_400_000 + EXCEL_DAYS_TO_1970}</v></c>`;
  return typeof value === 'number'
    ? `<c r="${place}"><v>${value}</v></c>`
    : `<c r="${place}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function rowXml(cells, index) {
  const xml = cells.map((value, column) => cellXml(value, `${'ABCDEFGH'[column]}${index + 1}`));
  return `<row r="${index + 1}">${xml.join('')}</row>`;
}

/** An XLSX file. Each sheet is given by name, as rows of cells or as the XML of its rows. */
export function workbook(sheets) {
  const names = Object.keys(sheets);
  const each = (toXml) => names.map(toXml).join('');
  const typeOf = (name) => (sheets[name] === CHART_SHEET ? 'chartsheet' : 'worksheet');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${each((name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="s${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="styles" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/>${each((name, n) => `<Relationship Id="s${n}" Type="${RELATIONSHIPS}/${typeOf(name)}" Target="worksheets/s${n}.xml"/>`)}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
  };
  names.forEach((name, n) => {
    const rows =
      typeof sheets[name] === 'string' ? sheets[name] : sheets[name].map(rowXml).join('');
    parts[`xl/worksheets/s${n}.xml`] =
      rows === CHART_SHEET ? rows : `<worksheet><sheetData>${rows}</sheetData></worksheet>`;
  });
  const files = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
}
