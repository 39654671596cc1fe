import type { EndpointInput } from '@loquat/domain/common/endpoint';
import { MAX_FILE_BYTES } from '@loquat/domain/spreadsheets/limits';
import type { exportApi, importApi } from '@loquat/domain/spreadsheets/spreadsheet.api';
import { getDocumentAsync } from 'expo-document-picker';
import { callApi, sendRequest } from '@/shared/api/callApi';
import { RequestFailure } from '@/shared/api/RequestFailure';
import { useLanguage } from '@/shared/i18n/i18n';
import { useCommonStrings } from '@/shared/i18n/locales';
import { saveWorkbook } from '@/shared/platform/saveWorkbook';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useAsyncAction } from '@/shared/useAsyncAction';

type ExportEndpoint = (typeof exportApi)[keyof typeof exportApi];
export type PreviewEndpoint = typeof importApi.previewStock | typeof importApi.previewPatients;

/** Returns the props of a button or menu action that exports a workbook. */
export function useExport(
  endpoint: ExportEndpoint,
  input: EndpointInput<ExportEndpoint>,
  fileName: string,
) {
  const common = useCommonStrings();
  const language = useLanguage();
  const { today } = useStaffSession();
  const { run, isPending } = useAsyncAction(async () =>
    saveWorkbook(`${fileName} ${today}`, await callApi(endpoint, { ...input, language })),
  );
  return {
    label: common('export'),
    icon: 'download',
    needsServer: true,
    busy: isPending,
    onPress: run,
  } as const;
}

/** Resolves to undefined if the user closes the picker. */
export async function pickAndPreviewFile(endpoint: PreviewEndpoint) {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return undefined;
  if (Number(asset.size) > MAX_FILE_BYTES) throw new RequestFailure('SPREADSHEET_TOO_LARGE');

  // A browser provides a File. React Native's FormData takes the file's URI instead.
  const nativeFile = { uri: asset.uri, name: 'upload', type: 'application/octet-stream' };
  const data = new FormData();
  data.append('file', asset.file ?? (nativeFile as unknown as Blob));
  const preview = await sendRequest(endpoint, {
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
  });
  return { ...preview, fileName: asset.name };
}
