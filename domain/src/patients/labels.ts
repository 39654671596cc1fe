import type { LocalizedText } from '../common/language';
import type { Gender } from './patient.api';

export const GENDER_LABELS: Record<Gender, LocalizedText> = {
  male: { en: 'Male', zh: '男' },
  female: { en: 'Female', zh: '女' },
  unknown: { en: 'Unknown', zh: '未知' },
};
