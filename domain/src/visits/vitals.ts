import { z } from 'zod';
import { defineNullableField, definePositiveDecimalField } from '../common/fields';
import type { Language } from '../common/language';
import { withMessage } from '../common/validationMessages';

export const VITALS = {
  systolic: { unit: 'mmHg', label: { en: 'Systolic', zh: '收缩压' } },
  diastolic: { unit: 'mmHg', label: { en: 'Diastolic', zh: '舒张压' } },
  pulse: { unit: '/min', label: { en: 'Pulse', zh: '脉搏' } },
  temperature: { unit: '°C', label: { en: 'Temperature', zh: '体温' } },
  weight: { unit: 'kg', label: { en: 'Weight', zh: '体重' } },
  bloodSugar: { unit: 'mmol/L', label: { en: 'Blood sugar', zh: '血糖' } },
};
export type VitalName = keyof typeof VITALS;
export const VITAL_NAMES = Object.keys(VITALS) as [VitalName, ...VitalName[]];

function defineVitalField(maxDecimalPlaces: number, maximum: number) {
  return defineNullableField(definePositiveDecimalField(maxDecimalPlaces, maximum)).optional();
}

export const vitalsInput = z
  .object({
    systolic: defineVitalField(0, 350),
    diastolic: defineVitalField(0, 250),
    pulse: defineVitalField(0, 300),
    temperature: defineVitalField(2, 45),
    weight: defineVitalField(2, 500),
    bloodSugar: defineVitalField(2, 60),
  })
  .refine(
    ({ systolic, diastolic }) => !systolic || !diastolic || Number(diastolic) < Number(systolic),
    withMessage({ en: 'Must be below the systolic.', zh: '须低于收缩压。' }, ['diastolic']),
  );
export type Vitals = z.output<typeof vitalsInput>;

export function formatVitals(vitals: Vitals, language: Language): string {
  return VITAL_NAMES.filter((name) => vitals[name])
    .map((name) => `${VITALS[name].label[language]} ${vitals[name]} ${VITALS[name].unit}`)
    .join(' · ');
}
