import type { DisplayLane } from '@loquat/domain/queue/display.api';
import { speak } from 'expo-speech';
import { useEffect, useRef } from 'react';
import { useLanguage } from '@/shared/i18n/i18n';
import { useQueueStrings } from '../locales';

const VOICES = { en: 'en-GB', zh: 'zh-CN' };

/** Speaks each call once. Calling a ticket again changes its `calledAt`, and so is a new call. */
export function useAnnouncements(lanes: DisplayLane[] | undefined, isEnabled: boolean): void {
  const t = useQueueStrings();
  const language = useLanguage();
  const announcedCalls = useRef(new Set<string>());

  useEffect(() => {
    if (!isEnabled) return;
    for (const { doctorName, called } of lanes ?? []) {
      for (const { number, calledAt } of called) {
        const callKey = `${number}:${calledAt}`;
        if (announcedCalls.current.has(callKey)) continue;
        announcedCalls.current.add(callKey);
        speak(t('announcement', { number, name: doctorName }), { language: VOICES[language] });
      }
    }
  }, [lanes, isEnabled, language, t]);
}
