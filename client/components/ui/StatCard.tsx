import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { Tone } from '@/constants/colors';
import { SPACE } from '@/constants/scales';
import { useLayout } from '@/shared/theme';
import { AppText } from './AppText';
import { Tile } from './Badge';
import { Card } from './Card';
import { Column, Row } from './Flex';
import type { IconName } from './Icon';

interface StatCardProps {
  label: string;
  /** Undefined while it loads. */
  value: string | number | undefined;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
  children?: ReactNode;
}

export function StatCard({ label, value, icon, tone, onPress, children }: StatCardProps) {
  const { isWide } = useLayout();
  const card = (
    <Card style={styles.card}>
      <Row gap="md">
        {icon && isWide && <Tile icon={icon} tone={tone} />}
        <Column flex={1}>
          <AppText variant={isWide ? 'title' : 'heading'}>{value ?? '–'}</AppText>
          <AppText variant="caption">{label}</AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
  if (!onPress)
    return (
      <Column role="group" aria-label={label} style={styles.slot}>
        {card}
      </Column>
    );
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.slot,
        typeof value !== 'string' && styles.countSlot,
        pressed && styles.pressed,
      ]}
    >
      {card}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1, flexBasis: 165 },
  countSlot: { flexBasis: 120 },
  card: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.lg },
  pressed: { opacity: 0.7 },
});
