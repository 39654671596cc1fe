import { mapValues } from 'es-toolkit';

const START_TAG = /<(?:\w+:)?(\w+)(\s[^<>]*)?>/g;
const INTEGER_CELL = /<((?:\w+:)?c)(\s[^<>]*)>\s*<((?:\w+:)?v)>(\d+)</g;
const PADDING_FORMAT = /^0{2,60}(?![\d.#,])/;

function getAttribute(attributes: string, name: string): string | undefined {
  return attributes.split(` ${name}="`, 2)[1]?.split('"', 1)[0];
}

/** The number of digits that each cell style pads to, by style index. */
function listPaddedWidths(stylesXml: string): number[] {
  const widthsByFormatId = new Map<string | undefined, number>();
  const widths = [];
  let isInCellStyles = false;
  for (const [, tag, attributes = ''] of stylesXml.matchAll(START_TAG)) {
    const formatId = getAttribute(attributes, 'numFmtId');
    const zeros = PADDING_FORMAT.exec(getAttribute(attributes, 'formatCode') ?? '')?.[0];
    if (zeros) widthsByFormatId.set(formatId, zeros.length);
    if (tag === 'cellXfs') isInCellStyles = true;
    if (tag === 'xf' && isInCellStyles) widths.push(widthsByFormatId.get(formatId) ?? 0);
  }
  return widths;
}

function padCells(sheetXml: string, widths: number[]): string {
  return sheetXml.replace(
    INTEGER_CELL,
    (cell, cellTag: string, attributes: string, valueTag: string, digits: string) => {
      const width = widths[Number(getAttribute(attributes, 's'))] ?? 0;
      const isNumber = (getAttribute(attributes, 't') ?? 'n') === 'n';
      if (!isNumber || digits.length >= width) return cell;
      const textAttributes = `${attributes.replace(' t="n"', '')} t="str"`;
      return `<${cellTag}${textAttributes}><${valueTag}>${digits.padStart(width, '0')}<`;
    },
  );
}

/**
 * Excel shows 12 as the batch number 0012 under the format `0000`. The parser reports no formats,
 * so such cells are rewritten as the text that people see.
 */
export function applyZeroPadding(entries: Record<string, Buffer>): Record<string, Buffer> {
  const widths = listPaddedWidths(entries['xl/styles.xml']?.toString() ?? '');
  if (!widths.some(Boolean)) return entries;
  return mapValues(entries, (content, path) =>
    /^xl\/worksheets\/[^/]+\.xml$/.test(path)
      ? Buffer.from(padCells(content.toString(), widths))
      : content,
  );
}
