import type { ColumnDefinition } from '@loquat/domain/spreadsheets/columns';
import type { CheckedRow, importApi, SourceRow } from '@loquat/domain/spreadsheets/spreadsheet.api';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import {
  AppText,
  Button,
  Card,
  ConfirmDialog,
  EmptyHint,
  FailureNotice,
  Notice,
  QueryList,
  Screen,
  SubmitButton,
  toLoadedQuery,
} from '@/components/ui';
import { callApi } from '@/shared/api/callApi';
import { toRequestFailure } from '@/shared/api/RequestFailure';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { joinDetails, useFormat } from '@/shared/i18n/useFormat';
import { showToast } from '@/shared/toast';
import { useAsyncAction } from '@/shared/useAsyncAction';
import { goBack } from '@/shared/useRouteParam';
import { useSpreadsheetStrings } from '../locales';
import { applyRowEdit, findSimilarRows, restoreRows } from '../rowEdits';
import { pickAndPreviewFile, type PreviewEndpoint } from '../services/spreadsheet.service';
import { ImportRow } from './ImportRow';

interface ImportWorkflowProps<Row> {
  title: string;
  hint: string;
  backHref: string;
  columns: Record<string, ColumnDefinition>;
  endpoints: {
    preview: PreviewEndpoint;
    check: typeof importApi.checkStock | typeof importApi.checkPatients;
    confirm: typeof importApi.importStock | typeof importApi.importPatients;
  };
  /** Sent with the confirmation. `renderOptions` edits it. */
  options?: object;
  renderOptions?: (rows: Row[]) => ReactNode;
  describeRow: (row: Row) => { summary: string; badge?: ReactNode };
}

function toSourceRows(rows: SourceRow[]): SourceRow[] {
  return rows.map(({ rowNumber, cells }) => ({ rowNumber, cells }));
}

/** Choose a file, fix or leave out its problem rows, then confirm. */
export function ImportWorkflow<Row extends CheckedRow>({
  endpoints,
  ...props
}: ImportWorkflowProps<Row>) {
  const t = useSpreadsheetStrings();
  const { formatDay } = useFormat();
  const [rows, setRows] = useState<CheckedRow[]>([]);
  const [preview, setPreview] = useState<Awaited<ReturnType<typeof pickAndPreviewFile>>>();
  const [isLeaving, setIsLeaving] = useState(false);
  const confirmation = useApiMutation(endpoints.confirm);
  const upload = useMutation({
    mutationFn: () => pickAndPreviewFile(endpoints.preview),
    onSuccess: (result) => {
      if (!result) return;
      setPreview(result);
      setRows(result.rows);
    },
  });
  // Every row is checked again, because one row's new item decides how later rows are read.
  const check = useAsyncAction(async (editedRows: SourceRow[]) =>
    setRows((await callApi(endpoints.check, { rows: toSourceRows(editedRows) })).rows),
  );

  const problemRows = rows.filter((row) => row.problems.length > 0);
  const validRows = rows.filter((row) => row.problems.length === 0);
  const leftOutCount = (preview?.rows.length ?? 0) - rows.length;
  const leaveScreen = () => goBack(props.backHref);
  const chooseAction = {
    icon: 'upload',
    label: t('chooseFile'),
    needsServer: true,
    busy: upload.isPending,
    onPress: () => upload.mutate(),
  } as const;

  function confirmImport() {
    confirmation.runInline(
      { ...props.options, rows: toSourceRows(rows), fingerprint: preview?.fingerprint },
      () => {
        leaveScreen();
        showToast(t('imported', { count: rows.length }));
      },
    );
  }

  return (
    <Screen
      title={props.title}
      subtitle={joinDetails(
        preview?.fileName,
        leftOutCount > 0 && t('leftOutCount', { count: leftOutCount }),
        t('nothingWritten'),
      )}
      onBack={preview && rows !== preview.rows ? () => setIsLeaving(true) : leaveScreen}
      actions={
        preview && (
          <>
            {leftOutCount > 0 && (
              <Button
                variant="bare"
                label={t('putBack')}
                onPress={() => check.run(restoreRows(preview.rows, rows))}
              />
            )}
            <Button {...chooseAction} />
            <SubmitButton
              form={{ ...confirmation, submit: confirmImport }}
              label={t('importRows', { count: rows.length })}
              disabled={problemRows.length > 0 || rows.length === 0 || check.isPending}
            />
          </>
        )
      }
    >
      <FailureNotice error={upload.error ? toRequestFailure(upload.error) : confirmation.error} />
      {preview?.importedAt && (
        <Notice
          tone="warning"
          text={t('importedBefore', { day: formatDay(preview.importedAt, 'dateTime') })}
        />
      )}
      {problemRows.length > 0 && (
        <Notice tone="error" text={t('problemCount', { count: problemRows.length })}>
          <Button
            label={t('leaveOutAll')}
            busy={check.isPending}
            onPress={() => check.run(validRows)}
          />
        </Notice>
      )}
      <Card flex={1}>
        {preview ? (
          <>
            {props.renderOptions?.(rows as Row[])}
            {preview.ignoredHeadings.length > 0 && (
              <AppText variant="caption">
                {t('ignoredHeadings', { headings: joinDetails(...preview.ignoredHeadings) })}
              </AppText>
            )}
            <QueryList
              query={toLoadedQuery([...problemRows, ...validRows])}
              getKey={(row) => String(row.rowNumber)}
              empty={{ icon: 'file', text: t('noRows') }}
              renderRow={(row) => (
                <ImportRow
                  row={row}
                  columns={props.columns}
                  {...props.describeRow(row as Row)}
                  disabled={check.isPending}
                  countSimilarRows={() => findSimilarRows(rows, row).size}
                  onEdit={(cells, appliesToSimilarRows) =>
                    check.run(applyRowEdit(rows, row, cells, appliesToSimilarRows))
                  }
                  onLeaveOut={() => check.run(rows.filter((other) => other !== row))}
                />
              )}
            />
          </>
        ) : (
          <EmptyHint icon="file-text" text={props.hint} action={chooseAction} />
        )}
      </Card>
      {isLeaving && (
        <ConfirmDialog
          title={t('leaveImport')}
          confirm={{ label: t('leave'), onPress: leaveScreen }}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </Screen>
  );
}
