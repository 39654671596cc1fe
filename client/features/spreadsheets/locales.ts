import { defineStrings } from '@/shared/i18n/i18n';

export const useSpreadsheetStrings = defineStrings('spreadsheets', {
  importStock: { en: 'Import stock', zh: '导入库存' },
  importPatients: { en: 'Import patients', zh: '导入患者' },
  stockHint: {
    en: 'Choose a delivery note or your opening stock, as .xlsx or CSV, with the headings Item, Unit, Batch number, Expiry, Quantity and Unit cost.',
    zh: '选择送货单或期初库存（.xlsx 或 CSV），表头需包含药品名称、单位、批号、有效期至、数量和进价。',
  },
  patientHint: {
    en: 'Choose an .xlsx or CSV file with the headings Name, Sex, Phone, Birth date or Age, and Allergies.',
    zh: '选择 .xlsx 或 CSV 文件，表头可包含姓名、性别、手机号、出生日期或年龄、过敏史。',
  },
  chooseFile: { en: 'Choose file', zh: '选择文件' },
  nothingWritten: { en: 'Nothing is saved until you confirm.', zh: '确认之前不会保存任何数据。' },
  importRows: { en: 'Import {{count}} rows', enOne: 'Import 1 row', zh: '导入 {{count}} 行' },
  imported: {
    en: '{{count}} rows imported.',
    enOne: '1 row imported.',
    zh: '已导入 {{count}} 行。',
  },
  importedBefore: {
    en: 'This file was already imported on {{day}}.',
    zh: '该文件已于 {{day}} 导入过。',
  },
  ignoredHeadings: { en: 'Columns not read: {{headings}}', zh: '未读取的列：{{headings}}' },
  problemCount: {
    en: '{{count}} rows need fixing or leaving out.',
    enOne: '1 row needs fixing or leaving out.',
    zh: '有 {{count}} 行需要修改或跳过。',
  },
  row: { en: 'Row {{number}}', zh: '第 {{number}} 行' },
  fix: { en: 'Fix', zh: '修改' },
  leaveOut: { en: 'Leave out', zh: '跳过' },
  applyToSimilar: {
    en: 'Also fix the {{count}} other rows with this problem',
    enOne: 'Also fix the other row with this problem',
    zh: '同时修改有相同问题的另外 {{count}} 行',
  },
  putBack: { en: 'Put back', zh: '恢复跳过的行' },
  leaveImport: { en: 'Leave without importing?', zh: '尚未导入，确定离开？' },
  leave: { en: 'Leave', zh: '离开' },
  leaveOutAll: { en: 'Leave them out', zh: '全部跳过' },
  leftOutCount: { en: '{{count}} left out', zh: '已跳过 {{count}} 行' },
  noRows: { en: 'There are no rows to import.', zh: '没有可导入的行。' },
  newItem: { en: 'New {{kind}}, sold at {{price}}', zh: '新增{{kind}}，售价 {{price}}' },
});
