import { formatDay, type DayStyle } from '@loquat/domain/common/dayFormats';
import type { DecimalValue } from '@loquat/domain/common/decimal';
import { formatMoney } from '@loquat/domain/common/formatting';
import { useEffect, useState } from 'react';
import { useSessionStore } from '../session/sessionStore';
import { useLanguage } from './i18n';
import { useCommonStrings } from './locales';

const CLOCK_INTERVAL_MS = 30_000;

/** Formatters bound to the user's language and the clinic's currency. */
export function useFormat() {
  const language = useLanguage();
  const currency = useSessionStore((state) => state.session?.clinic?.currency ?? 'CNY');
  return {
    language,
    formatDay: (value: string, style?: DayStyle) => formatDay(value, language, style),
    formatMoney: (value: DecimalValue) => formatMoney(value, currency),
  };
}

/** Returns a function that formats the time since an instant, and re-renders as time passes. */
export function useElapsedFormat() {
  const t = useCommonStrings();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return function formatElapsed(instant: string): string {
    const minutes = Math.max(0, Math.floor((now - Date.parse(instant)) / 60_000));
    if (minutes < 120) return t('minutes', { count: minutes });
    const hours = Math.floor(minutes / 60);
    return hours < 48 ? t('hours', { count: hours }) : t('days', { count: Math.floor(hours / 24) });
  };
}

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
