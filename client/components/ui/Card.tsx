import type { ReactNode } from 'react';
import { CARD_PADDING, CORNER, SPACE } from '@/constants/scales';
import { createStyles, useLayout } from '@/shared/theme';
import { AppText } from './AppText';
import { Column, Row, type FlexProps } from './Flex';

export function SectionHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Row justify="space-between" wrap>
      <AppText variant="section" role="heading" aria-level={2}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

interface CardProps extends FlexProps {
  title?: string;
  action?: ReactNode;
}

export function Card({ title, action, children, style, ...props }: CardProps) {
  const styles = useStyles();
  const { isPhone } = useLayout();
  return (
    <Column
      gap="md"
      role={title ? 'region' : undefined}
      aria-label={title}
      {...props}
      style={[styles.card, isPhone && styles.phoneCard, style]}
    >
      {title ? <SectionHeader title={title}>{action}</SectionHeader> : null}
      {children}
    </Column>
  );
}

/** The navy box for what needs attention now. */
export function Panel({ children, ...props }: FlexProps) {
  return (
    <Row gap="lg" wrap {...props} style={useStyles().panel}>
      {children}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    padding: CARD_PADDING,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: `0 2px 12px ${colors.shadow}`,
  },
  phoneCard: { padding: SPACE.lg },
  panel: { padding: CARD_PADDING, borderRadius: CORNER.card, backgroundColor: colors.panel },
}));
