import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { SPACE } from '@/constants/scales';
import { createStyles, useLayout } from '@/shared/theme';
import { AppText } from './AppText';
import { QueryList, type QueryListProps } from './QueryList';

export interface TableColumn<Row> {
  title: string;
  render: (row: Row) => ReactNode;
  flex?: number;
  width?: number;
  alignRight?: boolean;
}

function getCellStyle({ flex = 1, width, alignRight }: Omit<TableColumn<never>, 'render'>) {
  return {
    flex: width ? undefined : flex,
    width,
    gap: 2,
    alignItems: alignRight ? 'flex-end' : 'flex-start',
  } as const;
}

export function TableHeader<Row>({ columns }: { columns: TableColumn<Row>[] }) {
  const styles = useStyles();
  if (useLayout().isPhone) return null;
  return (
    <View style={styles.header}>
      {columns.map((column, index) => (
        <View key={index} style={getCellStyle(column)}>
          <AppText variant="label" align={column.alignRight ? 'right' : undefined}>
            {column.title}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface TableRowProps<Row> {
  columns: TableColumn<Row>[];
  row: Row;
  onPress?: (row: Row) => void;
}

/** On a phone the first cell spans the row, and the others wrap below it with their titles. */
export function TableRow<Row>({ columns, row, onPress }: TableRowProps<Row>) {
  const styles = useStyles();
  const { isPhone } = useLayout();
  const cells = columns.map((column, index) => {
    const content = column.render(row);
    const phoneStyle = index === 0 ? styles.phoneFirstCell : styles.phoneCell;
    return (
      <View key={index} style={isPhone ? phoneStyle : getCellStyle(column)}>
        {isPhone && index > 0 && column.title ? (
          <AppText variant="label">{column.title}</AppText>
        ) : null}
        {typeof content === 'string' ? (
          <AppText align={column.alignRight && !isPhone ? 'right' : undefined}>{content}</AppText>
        ) : (
          content
        )}
      </View>
    );
  });

  const rowStyle = [styles.row, isPhone && styles.phoneRow];
  if (!onPress)
    return (
      <View role="group" style={rowStyle}>
        {cells}
      </View>
    );
  return (
    <Pressable
      role="button"
      onPress={() => onPress(row)}
      style={({ pressed }) => [rowStyle, pressed && styles.pressed]}
    >
      {cells}
    </Pressable>
  );
}

type QueryTableProps<Row> = Omit<QueryListProps<Row>, 'renderRow'> &
  Omit<TableRowProps<Row>, 'row'>;

export function QueryTable<Row>({ columns, onPress, header, ...props }: QueryTableProps<Row>) {
  const tableHeader = props.query.data?.items.length ? <TableHeader columns={columns} /> : null;
  return (
    <>
      {!header && tableHeader}
      <QueryList
        {...props}
        header={
          header && (
            <>
              {header}
              {tableHeader}
            </>
          )
        }
        renderRow={(row) => <TableRow columns={columns} row={row} onPress={onPress} />}
      />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.lg, paddingBottom: SPACE.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACE.lg,
    minHeight: 52,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  phoneRow: {
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    rowGap: SPACE.sm,
    paddingVertical: SPACE.md,
  },
  phoneFirstCell: { width: '100%', alignItems: 'flex-start' },
  phoneCell: { flexGrow: 1, maxWidth: '100%', gap: 2, alignItems: 'flex-start' },
  pressed: { backgroundColor: colors.tint },
}));
