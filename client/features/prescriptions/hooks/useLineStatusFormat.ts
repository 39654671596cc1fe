import { sumDecimals } from '@loquat/domain/common/decimal';
import { formatQuantity } from '@loquat/domain/common/formatting';
import { formatItemLabel } from '@loquat/domain/pharmacy/itemLabel';
import type { LineReview } from '@loquat/domain/prescriptions/draftReview';
import { describeWarning } from '@loquat/domain/prescriptions/safetyWarnings';
import { joinDetails, useFormat } from '@/shared/i18n/useFormat';
import { usePrescriptionStrings } from '../locales';

export interface LineStatus {
  label: string;
  totalText: string;
  statusText: string;
  tone?: 'warning' | 'error';
}

export function useLineStatusFormat(showsProblems: boolean) {
  const t = usePrescriptionStrings();
  const { language, formatMoney } = useFormat();

  return function formatLineStatus({
    line,
    item,
    problem,
    qty,
    amount,
    isDuplicate,
    shortage,
    warnings,
  }: LineReview): LineStatus {
    if (!item) return { label: line.name, totalText: '', statusText: t('itemGone'), tone: 'error' };

    const withUnit = (value: string) => ({ quantity: formatQuantity(value, item.unit) });
    const summary = {
      label: formatItemLabel(item),
      totalText: joinDetails(formatQuantity(qty, item.unit), formatMoney(amount)),
    };
    const isContested =
      item.pendingQty !== '0' && sumDecimals([qty, item.pendingQty]).gt(item.usableQty);
    const promisedText = isContested && t('promised', withUnit(item.pendingQty));
    // A dose that is not typed yet is no mistake until the doctor tries to finish.
    const showsProblem = problem && (showsProblems || line.dose !== '');
    const errorText = joinDetails(
      showsProblem && `${t(problem.field as 'dose')}: ${problem.text[language]}`,
      ...warnings.map((warning) => describeWarning(warning)[language]),
    );
    const warningText = joinDetails(
      isDuplicate && t('duplicate'),
      shortage && t('shortBy', withUnit(shortage)),
      shortage && promisedText,
    );

    if (errorText)
      return { ...summary, tone: 'error', statusText: joinDetails(errorText, warningText) };
    if (warningText) return { ...summary, tone: 'warning', statusText: warningText };
    return {
      ...summary,
      statusText: joinDetails(t('inStock', withUnit(item.usableQty)), promisedText),
    };
  };
}
