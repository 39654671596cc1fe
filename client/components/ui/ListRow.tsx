import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { CORNER, SPACE } from '@/constants/scales';
import { createStyles } from '@/shared/theme';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Icon } from './Icon';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Sets the title in the regular weight, for a note instead of a name. */
  isProse?: boolean;
  leading?: ReactNode;
  /** Shown at the end. A row with `onPress` must not hold other controls. */
  children?: ReactNode;
  onPress?: () => void;
}

export function TitleBlock({
  title,
  subtitle,
  isProse,
}: Pick<ListRowProps, 'title' | 'subtitle' | 'isProse'>) {
  return (
    <>
      <AppText variant={isProse ? 'body' : 'strong'}>{title}</AppText>
      {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
    </>
  );
}

function RowContent({ leading, children, ...titleProps }: ListRowProps) {
  const styles = useStyles();
  return (
    <>
      {leading}
      <Column basis={110}>
        <TitleBlock {...titleProps} />
      </Column>
      {children ? (
        <Row wrap style={styles.trailing}>
          {children}
        </Row>
      ) : null}
    </>
  );
}

export function ListRow(props: ListRowProps) {
  const styles = useStyles();
  if (!props.onPress) {
    return (
      <View role="group" aria-label={props.title} style={[styles.row, styles.divided]}>
        <RowContent {...props} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={props.onPress}
      style={({ pressed }) => [styles.row, styles.divided, pressed && styles.pressed]}
    >
      <RowContent {...props} />
    </Pressable>
  );
}

/** A row of a split view's list. */
export function SelectableRow({ selected, ...props }: ListRowProps & { selected: boolean }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-current={selected}
      onPress={props.onPress}
      style={({ pressed }) => [
        styles.row,
        styles.card,
        selected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <RowContent {...props} />
    </Pressable>
  );
}

/** A row that opens in place to show `children`. */
export function ExpandableRow({
  badge,
  children,
  ...props
}: Omit<ListRowProps, 'onPress'> & { badge?: ReactNode }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column>
      <ListRow {...props} onPress={() => setIsExpanded(!isExpanded)}>
        {badge}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </ListRow>
      {isExpanded && (
        <Column gap="md" style={styles.expansion}>
          {children}
        </Column>
      )}
    </Column>
  );
}

export function Divider() {
  return <View style={useStyles().divided} />;
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
    minHeight: 56,
    paddingVertical: 10,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  expansion: { paddingBottom: SPACE.lg },
  trailing: { maxWidth: '100%', marginLeft: 'auto' },
  card: {
    marginBottom: SPACE.sm,
    padding: 14,
    paddingVertical: 14,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  pressed: { backgroundColor: colors.tint },
}));
