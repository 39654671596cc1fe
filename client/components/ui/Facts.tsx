import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Column, Row } from './Flex';

interface FactsProps {
  facts: [label: string, value: string | null | undefined][];
  children?: ReactNode;
}

/** Labelled values side by side. */
export function Facts({ facts, children }: FactsProps) {
  return (
    <Row wrap gap="md" align="flex-start">
      {facts.map(([label, value]) => (
        <Column key={label} basis={100} role="group" aria-label={label}>
          <AppText variant="label">{label}</AppText>
          <AppText selectable>{value || '–'}</AppText>
        </Column>
      ))}
      {children}
    </Row>
  );
}
