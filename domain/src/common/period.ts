import { z } from 'zod';
import { countDaysBetween, type Day } from './days';
import { dayField } from './fields';
import { addIssue } from './validationMessages';

/** Clinic days, both ends included. */
export interface Period {
  from: Day;
  to: Day;
}

export const periodInput = z.object({ from: dayField, to: dayField });

/** A `.superRefine()` callback that rejects a reversed period, or one over `maxDayCount` days. */
export function limitPeriod(maxDayCount: number) {
  return ({ from, to }: Period, context: z.RefinementCtx) => {
    if (to < from) {
      addIssue(context, { en: 'The end is before the start.', zh: '结束日期早于开始日期。' }, [
        'to',
      ]);
    } else if (countDaysBetween(from, to) >= maxDayCount) {
      addIssue(context, { en: `At most ${maxDayCount} days.`, zh: `最多 ${maxDayCount} 天。` }, [
        'to',
      ]);
    }
  };
}
