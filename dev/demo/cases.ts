import type { PatientInput } from '@loquat/domain/patients/patient.api';

export interface DemoCase {
  complaint: string;
  diagnosis: string;
  tongueAndPulse?: string;
  /** Set for a herbal prescription, which is also saved as a formula of this name. */
  formulaName?: string;
  lines: [name: string, dose: number, usage?: string, timesPerDay?: number, days?: number][];
}

// prettier-ignore
export const DEMO_CASES: DemoCase[] = [
  {
    complaint: 'Poor sleep and tiredness for three weeks',
    diagnosis: 'Insomnia; heart and spleen deficiency',
    tongueAndPulse: 'Pale, thin coat; thready',
    formulaName: '归脾汤',
    lines: [
      ['黄芪', 15], ['党参', 12], ['白术', 10], ['当归', 10], ['茯神', 12], ['远志', 6],
      ['酸枣仁', 15, '打碎'], ['龙眼肉', 10], ['木香', 6, '后下'], ['炙甘草', 6],
    ],
  },
  {
    complaint: 'Cough with yellow sputum for five days',
    diagnosis: 'Acute bronchitis',
    lines: [
      ['Amoxicillin', 2, 'After meals', 3, 5],
      ['Ambroxol', 1, 'After meals', 3, 5],
      ['Ibuprofen', 1, 'When needed', 2, 3],
    ],
  },
  {
    complaint: 'Monthly review',
    diagnosis: 'Hypertension; type 2 diabetes',
    lines: [['Amlodipine', 1, 'By mouth', 1, 28], ['Metformin', 1, 'After meals', 2, 28]],
  },
  {
    complaint: 'Sore throat and mild fever since yesterday',
    diagnosis: 'Common cold, wind-heat',
    tongueAndPulse: 'Red tip; floating and rapid',
    formulaName: '银翘散加减',
    lines: [['金银花', 12], ['连翘', 12], ['薄荷', 6, '后下'], ['桔梗', 6], ['淡竹叶', 6]],
  },
  {
    complaint: 'Sneezing and itchy eyes',
    diagnosis: 'Allergic rhinitis',
    lines: [['Loratadine', 1, 'At bedtime', 1, 7]],
  },
  {
    complaint: 'Bloating and poor appetite',
    diagnosis: 'Dyspepsia; spleen qi deficiency',
    tongueAndPulse: 'Swollen, greasy coat; soft',
    formulaName: '六君子汤',
    lines: [['党参', 12], ['白术', 9], ['茯苓', 9], ['炙甘草', 6], ['陈皮', 6], ['法半夏', 6], ['大枣', 6]],
  },
];

/** Needs more 阿胶 than the demo clinic has. */
export const SHORT_CASE: DemoCase = {
  complaint: 'Dizziness and pale complexion',
  diagnosis: 'Blood deficiency',
  formulaName: '当归补血汤加味',
  lines: [
    ['黄芪', 30],
    ['当归', 6],
    ['阿胶', 6, '烊化'],
  ],
};

// A patient's case is DEMO_CASES[index % 6].
const PATIENT_ROWS = `Wang Fang/F/52/penicillin, Qian Wei/M/38, He Ping/M/67, Han Xue/F/29,
  Liu Yang/M/34, 曹宁/F/45, Xu Lan/F/71, Ma Jun/M/45, Zhao Min/F/63/磺胺类, Gao Xin/F/16,
  Luo Yan/F/29, Tang Bo/M/58, 宋梅/F/63, Feng Kai/M/22, 王建国/M/74, Deng Li/F/40,
  Sun Hao/M/31, Zhou Jing/F/36, 欧阳晓芸/F/48, Wu Lei/M/41, 单国华/M/69, Ye Qing/F/26,
  Emily Carter/F/33, 曾志明/M/55`;

export const DEMO_PATIENTS: PatientInput[] = PATIENT_ROWS.split(/,\s+/).map((row, index) => {
  const [name = '', gender, age, allergies] = row.split('/');
  return {
    name,
    allergies,
    gender: gender === 'F' ? 'female' : 'male',
    ageYears: Number(age),
    phone: `+86137${String(5_710_000 + index * 1373).padStart(8, '0')}`,
  };
});
