import { countDaysBetween, shiftDay } from '../common/days';
import { Decimal } from '../common/decimal';
import type { Period } from '../common/period';

/** A period of equal length: the one just before, or the one that starts on the day `compare`. */
export function getComparisonPeriod({ from, to }: Period, compare: string): Period {
  const lastDayOffset = countDaysBetween(from, to);
  const firstDay = compare === 'previous' ? shiftDay(from, -lastDayOffset - 1) : compare;
  return { from: firstDay, to: shiftDay(firstDay, lastDayOffset) };
}

/** A change from zero has no percentage. */
export function compareValues<Value extends string | number>(value: Value, previous: Value) {
  const changePercent = new Decimal(previous).isZero()
    ? null
    : new Decimal(value).minus(previous).div(previous).times(100).toDecimalPlaces(1).toNumber();
  return { value, previous, changePercent };
}
