import { formatQuantity } from '../common/formatting';
import type { Language } from '../common/language';
import type { LineInput } from './prescription.schema';

/** How a western line is taken, such as "2 capsules × 3 a day × 5 days · By mouth". */
export function formatDirections(line: Omit<LineInput, 'itemId'>, language: Language): string {
  const { dose, unit, timesPerDay, days, usage } = line;
  const schedule = {
    en: `${formatQuantity(dose, unit)} × ${timesPerDay} a day × ${days} ${days === 1 ? 'day' : 'days'}`,
    zh: `每次 ${dose} ${unit}，每日 ${timesPerDay} 次，共 ${days} 天`,
  };
  return [schedule[language], usage].filter(Boolean).join(' · ');
}
