import type { ColumnDefinition } from '@loquat/domain/spreadsheets/columns';
import { MAX_CELL_LENGTH } from '@loquat/domain/spreadsheets/limits';
import type { CheckedRow } from '@loquat/domain/spreadsheets/spreadsheet.api';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  CheckboxRow,
  Column,
  FieldRow,
  FormDialog,
  ListRow,
  TextField,
  Tile,
} from '@/components/ui';
import { MIN_TOUCH_SIZE, SPACE } from '@/constants/scales';
import { useLanguage } from '@/shared/i18n/i18n';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useSpreadsheetStrings } from '../locales';

interface ImportRowProps {
  row: CheckedRow;
  columns: Record<string, ColumnDefinition>;
  /** The row as it was read. */
  summary: string;
  badge?: ReactNode;
  disabled: boolean;
  countSimilarRows: () => number;
  onEdit: (cells: CheckedRow['cells'], appliesToSimilarRows: boolean) => void;
  onLeaveOut: () => void;
}

function RowDialog({
  row,
  columns,
  countSimilarRows,
  onEdit,
  onClose,
}: ImportRowProps & { onClose: () => void }) {
  const t = useSpreadsheetStrings();
  const language = useLanguage();
  const [cells, setCells] = useState(row.cells);
  const [appliesToSimilarRows, setAppliesToSimilarRows] = useState(false);
  const [similarRowCount] = useState(countSimilarRows);
  function submitRow() {
    onClose();
    onEdit(cells, appliesToSimilarRows);
  }
  return (
    <FormDialog
      title={t('row', { number: row.rowNumber })}
      form={{ submit: submitRow, isDirty: cells !== row.cells, isPending: false, error: null }}
      onClose={onClose}
    >
      {similarRowCount > 0 && (
        <CheckboxRow
          label={t('applyToSimilar', { count: similarRowCount })}
          value={appliesToSimilarRows}
          onChange={setAppliesToSimilarRows}
        />
      )}
      <FieldRow>
        {Object.entries(columns).map(([column, { label }]) => (
          <TextField
            key={column}
            basis={150}
            label={label[language]}
            maxLength={MAX_CELL_LENGTH}
            autoFocus={column === row.problems[0]?.column}
            value={cells[column] ?? ''}
            error={row.problems.find((problem) => problem.column === column)?.text[language]}
            onChangeText={(text) => setCells({ ...cells, [column]: text })}
          />
        ))}
      </FieldRow>
    </FormDialog>
  );
}

export function ImportRow(props: ImportRowProps) {
  const { row, columns, summary, badge, disabled, onLeaveOut } = props;
  const t = useSpreadsheetStrings();
  const common = useCommonStrings();
  const language = useLanguage();
  const [isEditing, setIsEditing] = useState(false);
  const hasProblems = row.problems.length > 0;
  return (
    <Column role="group" aria-label={t('row', { number: row.rowNumber })}>
      <ListRow
        leading={<Tile label={row.rowNumber} tone={hasProblems ? 'error' : 'neutral'} />}
        title={row.cells.name || '–'}
        subtitle={summary}
      >
        {badge}
        <Button variant="bare" label={t('leaveOut')} disabled={disabled} onPress={onLeaveOut} />
        <Button
          label={hasProblems ? t('fix') : common('edit')}
          disabled={disabled}
          onPress={() => setIsEditing(true)}
        />
      </ListRow>
      {row.problems.map(({ column, text }, index) => (
        <AppText key={index} color="error" style={styles.remark}>
          {columns[column]?.label[language]}: {text[language]}
        </AppText>
      ))}
      {row.notices.map((text) => (
        <AppText key={text.en} color="warning" style={styles.remark}>
          {text[language]}
        </AppText>
      ))}
      {isEditing && <RowDialog {...props} onClose={() => setIsEditing(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  remark: { marginLeft: MIN_TOUCH_SIZE + SPACE.md, marginBottom: SPACE.sm },
});
