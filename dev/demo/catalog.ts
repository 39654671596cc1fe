import type { ItemInput } from '@loquat/domain/pharmacy/item.api';

export interface DemoItem extends ItemInput {
  /** Each batch's quantity, and its expiry in days from today. */
  batches: [qty: number, expiryOffset: number][];
}

function defineHerb(name: string, price: string, overrides: Partial<DemoItem> = {}): DemoItem {
  return {
    name,
    price,
    kind: 'herb',
    unit: 'g',
    packName: 'kg',
    packSize: '1000',
    reorderLevel: '300',
    batches: [[5000, 420]],
    ...overrides,
  };
}

function defineMedicine(
  name: string,
  strength: string,
  unit: string,
  price: string,
  overrides: Partial<DemoItem> = {},
): DemoItem {
  return {
    name,
    strength,
    unit,
    price,
    kind: 'medicine',
    packName: 'box',
    packSize: '24',
    reorderLevel: '100',
    batches: [[2400, 500]],
    ...overrides,
  };
}

function defineSupply(
  name: string,
  unit: string,
  price: string,
  batches: DemoItem['batches'],
): DemoItem {
  return { name, unit, price, batches, kind: 'supply', reorderLevel: '10' };
}

export const DEMO_ITEMS: DemoItem[] = [
  defineMedicine('Amoxicillin', '0.25 g', 'capsule', '0.6', {
    maxDose: '4',
    batches: [
      [48, -40],
      [600, 51],
      [960, 296],
    ],
  }),
  defineMedicine('Ambroxol', '30 mg', 'tablet', '0.85'),
  defineMedicine('Ibuprofen', '0.3 g', 'capsule', '0.9', {
    maxDose: '2',
    reorderLevel: '200',
    batches: [[360, 265]],
  }),
  defineMedicine('Loratadine', '10 mg', 'tablet', '0.8', {
    batches: [
      [360, 37],
      [240, 540],
    ],
  }),
  defineMedicine('Amlodipine', '5 mg', 'tablet', '0.7', { maxDose: '2' }),
  defineMedicine('Metformin', '0.5 g', 'tablet', '0.25'),
  defineMedicine('Cefuroxime', '0.25 g', 'tablet', '1.6', { batches: [[144, 330]] }),
  defineMedicine('Omeprazole', '20 mg', 'capsule', '0.95', { batches: [[72, 410]] }),
  defineHerb('黄芪', '0.12'),
  defineHerb('党参', '0.22'),
  defineHerb('白术', '0.16'),
  defineHerb('当归', '0.24', { reorderLevel: '1500', batches: [[2000, 380]] }),
  defineHerb('茯神', '0.14'),
  defineHerb('茯苓', '0.08'),
  defineHerb('远志', '0.36'),
  defineHerb('酸枣仁', '0.9', { batches: [[4500, 23]] }),
  defineHerb('龙眼肉', '0.15'),
  defineHerb('木香', '0.07'),
  defineHerb('炙甘草', '0.09'),
  defineHerb('陈皮', '0.05'),
  defineHerb('法半夏', '0.32', { maxDose: '9' }),
  defineHerb('金银花', '0.38'),
  defineHerb('连翘', '0.28'),
  defineHerb('薄荷', '0.05', { batches: [[1000, 56]] }),
  defineHerb('桔梗', '0.11'),
  defineHerb('淡竹叶', '0.05'),
  defineHerb('大枣', '0.04'),
  defineHerb('黑顺片', '0.18', { maxDose: '15', batches: [[500, 600]] }),
  defineHerb('细辛', '0.45', { maxDose: '3', batches: [[400, 600]] }),
  defineHerb('阿胶', '2.4', { reorderLevel: '100', batches: [[20, 700]] }),
  defineSupply('Sterile gauze', 'pack', '3', [
    [20, 9],
    [40, 700],
  ]),
  defineSupply('Acupuncture needles', 'piece', '0.4', []),
];

export const DEMO_SERVICES = [
  { title: 'Consultation', price: '30', published: true },
  { title: 'Acupuncture', price: '60', published: true },
  { title: 'Cupping', price: '40', published: true },
  { title: 'Decoction service', price: '15', published: false },
];
