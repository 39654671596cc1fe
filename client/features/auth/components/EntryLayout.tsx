import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Logo, ScrollArea } from '@/components/ui';
import { SPACE } from '@/constants/scales';
import { setLanguage } from '@/shared/i18n/i18n';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useAuthStrings } from '../locales';
import { LanguageChips } from './LanguageChips';

/** The frame of the screens that come before the clinic shell. */
export function EntryLayout({ children, maxWidth }: { children: ReactNode; maxWidth: number }) {
  const t = useAuthStrings();
  const common = useCommonStrings();
  return (
    <ScrollArea>
      <Column role="main" gap="lg" style={[styles.content, { maxWidth }]}>
        <Column align="center" gap="xs">
          <Logo size={64} />
          <AppText variant="title" role="heading">
            {common('appName')}
          </AppText>
          <AppText color="secondary" align="center">
            {t('tagline')}
          </AppText>
        </Column>
        {children}
        <Column align="center">
          <LanguageChips onChange={setLanguage} />
        </Column>
      </Column>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({ content: { width: '100%', margin: 'auto', padding: SPACE.lg } });
