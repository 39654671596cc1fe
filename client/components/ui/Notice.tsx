import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/colors';
import { CORNER, SPACE } from '@/constants/scales';
import type { RequestFailure } from '@/shared/api/RequestFailure';
import { useLanguage } from '@/shared/i18n/i18n';
import { useColors } from '@/shared/theme';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice({ text, tone = 'info', icon, children }: NoticeProps) {
  const isProblem = tone === 'error' || tone === 'warning';
  return (
    <Row
      wrap
      role={isProblem ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: useColors()[`${tone}Fill`] }]}
    >
      <Row basis={200}>
        <Icon name={icon ?? (isProblem ? 'alert-triangle' : 'info')} color={tone} />
        <AppText color={tone}>{text}</AppText>
      </Row>
      {children}
    </Row>
  );
}

export function FailureNotice({
  error,
  children,
}: {
  error?: RequestFailure | null;
  children?: ReactNode;
}) {
  const language = useLanguage();
  return error ? (
    <Notice tone="error" text={error.text[language]}>
      {children}
    </Notice>
  ) : null;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.lg, paddingVertical: 10, borderRadius: CORNER.control },
});
