import type { LocalizedText } from '../common/language';

export interface ColumnDefinition {
  /** The heading that exports write. */
  label: LocalizedText;
  /** Other headings, in lower case without spaces. If a file has several, the earliest wins. */
  aliases: string;
  isNumeric?: boolean;
}

function defineColumn(en: string, zh: string, aliases = ''): ColumnDefinition {
  return { label: { en, zh }, aliases };
}

function defineNumericColumn(en: string, zh: string, aliases = ''): ColumnDefinition {
  return { ...defineColumn(en, zh, aliases), isNumeric: true };
}

export const STOCK_COLUMNS = {
  name: defineColumn(
    'Item',
    '药品名称',
    '药品通用名称 通用名称 通用名 药品材料名称 药名 品名 饮片名称 耗材名称 通用名称商品名称 通用名商品名 商品名称 产品名称 货品名称 货物名称 物品名称 品名规格 名称 itemname drugname drug medicine productname product name',
  ),
  strength: defineColumn('Strength', '规格', '规格型号 药品规格 specification spec'),
  kind: defineColumn('Kind', '类别', '类型 分类 type category'),
  unit: defineColumn('Unit', '单位', '计量单位 销售单位 基本单位 最小单位 包装单位 units uom'),
  batchNo: defineColumn(
    'Batch number',
    '批号',
    '生产批号 产品批号 批次号 批次 batchno batch lotnumber lotno lot',
  ),
  expiry: defineColumn(
    'Expiry',
    '有效期至',
    '效期至 过期日期 到期日期 有效日期 有效期限 到期日 失效期 失效日期 有效期 效期 expirydate expirationdate expiration expires expdate exp useby',
  ),
  qty: defineNumericColumn(
    'Quantity',
    '数量',
    '入库数量 实收数量 实发数量 发货数量 出库数量 销售数量 采购数量 库存数量 库存 qty stockonhand onhand stock',
  ),
  unitCost: defineNumericColumn(
    'Unit cost',
    '进价',
    '成本价 进货价 采购价 含税单价 含税价 供货价 单价 批发价 cost costprice purchaseprice unitprice',
  ),
  price: defineNumericColumn('Selling price', '售价', '零售价 销售价 retailprice saleprice price'),
  maker: defineColumn('Maker', '生产厂家', '生产厂商 药品生产企业 生产企业 厂家 manufacturer'),
  supplier: defineColumn('Supplier', '供应商', '供货单位 供货商 vendor'),
  packName: defineColumn('Pack', '大包装单位', 'packname'),
  packSize: defineNumericColumn('Units per pack', '包装数量', 'packsize'),
  reorderLevel: defineNumericColumn('Reorder level', '库存下限', '最低库存'),
  maxDose: defineNumericColumn('Maximum dose', '最大剂量', 'maxdose'),
  herbGroup: defineColumn('Herb group', '配伍类别'),
  holdReason: defineColumn('On hold because', '暂停使用原因'),
};
export type StockColumn = keyof typeof STOCK_COLUMNS;

export const PATIENT_COLUMNS = {
  name: defineColumn('Name', '姓名', '患者姓名 病人姓名 患者 patientname fullname patient'),
  gender: defineColumn('Sex', '性别', 'gender'),
  phone: defineColumn(
    'Phone',
    '手机号',
    '手机号码 手机 联系电话 电话号码 电话 联系方式 mobile phonenumber mobilephone telephone tel',
  ),
  birthDate: defineColumn(
    'Birth date',
    '出生日期',
    '生日 出生年月日 出生年月 dateofbirth dob birthday',
  ),
  ageYears: defineColumn('Age', '年龄'),
  birthDateEstimated: defineColumn('Birth date is estimated', '出生日期为估算'),
  allergies: defineColumn('Allergies', '过敏史', '药物过敏史 过敏药物 过敏 allergy'),
  address: defineColumn('Address', '住址', '地址 家庭住址 联系地址'),
  insuranceNumber: defineColumn('Insurance card', '医保卡号', '医保号 insurancenumber'),
};
export type PatientColumn = keyof typeof PATIENT_COLUMNS;
