import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/colors';
import { CORNER, MIN_TOUCH_SIZE, SPACE } from '@/constants/scales';
import { useColors } from '@/shared/theme';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useColors()[`${tone}Fill`] }]}>
      {icon && <Icon name={icon} color={tone} size={13} />}
      <AppText variant="badge" color={tone}>
        {label}
      </AppText>
    </Row>
  );
}

/** A tinted square for a ticket number, initials or an icon. */
export function Tile({
  label,
  icon,
  tone = 'neutral',
}: Omit<BadgeProps, 'label'> & { label?: ReactNode }) {
  return (
    <Row justify="center" style={[styles.tile, { backgroundColor: useColors()[`${tone}Fill`] }]}>
      {icon ? (
        <Icon name={icon} color={tone} size={20} />
      ) : (
        <AppText variant="section" color={tone}>
          {label}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: CORNER.control,
  },
  tile: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.xs,
    borderRadius: CORNER.control,
  },
});
