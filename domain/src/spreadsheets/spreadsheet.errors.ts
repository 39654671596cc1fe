import type { ErrorDefinitions } from '../common/errorDefinition';
import type { LocalizedText } from '../common/language';

export const spreadsheetErrors = {
  SPREADSHEET_TOO_LARGE: {
    status: 413,
    text: {
      en: 'The file is too large. Split it: the limits are 5 MB, 50 MB unpacked and 20,000 rows.',
      zh: '文件过大，请拆分：上限为 5 MB、解压后 50 MB、20,000 行。',
    },
  },
  SPREADSHEET_LEGACY_FORMAT: {
    status: 422,
    text: {
      en: 'This is an old .xls file, or has a password. Open it, choose Save As, and pick .xlsx.',
      zh: '这是旧版 .xls 或加密文件。请打开后选择“另存为”，保存为 .xlsx。',
    },
  },
  SPREADSHEET_UNREADABLE: {
    status: 422,
    text: {
      en: 'The file cannot be read. Use .xlsx or CSV.',
      zh: '无法读取文件，请使用 .xlsx 或 CSV。',
    },
  },
  SPREADSHEET_UNCLOSED_QUOTE: {
    status: 422,
    text: ({ rowNumber }: { rowNumber: number }) => ({
      en: `A quotation mark in row ${rowNumber} is not closed.`,
      zh: `第 ${rowNumber} 行的引号没有闭合。`,
    }),
  },
  SPREADSHEET_HEADING_MISSING: {
    status: 422,
    text: ({ heading }: { heading: LocalizedText }) => ({
      en: `No heading row was found. One column must be headed "${heading.en}" or "${heading.zh}".`,
      zh: `未找到表头，其中一列须为“${heading.zh}”。`,
    }),
  },
  SPREADSHEET_HEADING_REPEATED: {
    status: 422,
    text: ({ heading }: { heading: string }) => ({
      en: `Two columns are headed "${heading}". Rename or remove one.`,
      zh: `有两列都叫“${heading}”，请改名或删除其中一列。`,
    }),
  },
  SPREADSHEET_SEVERAL_SHEETS: {
    status: 422,
    text: ({ names }: { names: string[] }) => ({
      en: `Several sheets hold rows to import (${names.join(', ')}). Save each as its own file.`,
      zh: `多个工作表都有可导入的数据（${names.join('、')}），请分别另存后导入。`,
    }),
  },
  IMPORT_HAS_PROBLEMS: {
    status: 422,
    text: ({ rowNumber, problem }: { rowNumber: number; problem: LocalizedText }) => ({
      en: `Nothing was imported. Row ${rowNumber}: ${problem.en}`,
      zh: `未导入任何数据。第 ${rowNumber} 行：${problem.zh}`,
    }),
  },
} satisfies ErrorDefinitions;
