import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { api, buildFileRequest } from '../api/client';
import { getDevice } from '../device/currentDevice';
import { useApiMutation } from '../query/hooks';

async function sendFile({ kind, yardId }, file, isPreview) {
  const [form, options] = await buildFileRequest(file.uri);
  const request = [form, { isPreview }, options];
  if (kind === 'stock') return api.imports.importStock(yardId, ...request);
  return kind === 'loads' ? api.imports.importLoads(...request) : api.imports.importVehicles(...request);
}

/** The file that the user picks, or null. Any type is offered, because apps label CSV and EDI files inconsistently. */
export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  return canceled ? null : assets[0];
}

/** @param {{ kind: 'stock' | 'loads' | 'vehicles', yardId?: string }} target */
export function usePreviewImport(target) {
  return useMutation({ mutationFn: (file) => sendFile(target, file, true) });
}

export function useImport(target) {
  return useApiMutation((file) => sendFile(target, file, false));
}

export function useShareTemplate() {
  return useMutation({
    mutationFn: ({ fileName, text }) =>
      getDevice().files.shareFile({ fileName, mimeType: 'text/csv', bytes: new TextEncoder().encode(text) }),
  });
}
