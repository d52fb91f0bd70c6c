import type { DocumentKind, DocumentRecord, Profile } from '@nahstelle/contract';
import { useState } from 'react';
import { queryClient } from '@/services/cache';
import { openFile, type RemoteFile } from '@/services/files';
import { pickImage, pickPdf, upload } from '@/services/uploads';
import { useRole } from '@/stores/session';
import {
  useAction,
  useApiAction,
  useApiList,
  useApiQuery,
  type Action,
  type ApiAction,
  type Loaded,
  type Paged,
} from './api';

export const useProfile = (): Loaded<Profile> => useApiQuery('getProfile', {}, { enabled: useRole() === 'candidate' });

export function useChangeProfile(): ApiAction<'changeProfile'> {
  return useApiAction('changeProfile', {
    inForm: true,
    onSuccess: (profile) => queryClient.setQueryData(['getProfile', {}], profile),
  });
}

export const useDocuments = (): Paged<DocumentRecord> => useApiList('listDocuments', {});
export const useDeleteDocument = (): ApiAction<'deleteDocument'> =>
  useApiAction('deleteDocument', { outdates: ['document'] });
export const useOpenFile = (): Action<RemoteFile, void> => useAction(openFile);

export const hasResume = (documents: DocumentRecord[]): boolean => documents.some(({ kind }) => kind === 'cv');

interface UploadRequest {
  kind: DocumentKind;
  source: 'pdf' | 'image';
}

/** Picks a file and uploads it. The result is null when the picker is cancelled; `progress` is null unless sending. */
export function useUploadDocument(): Action<UploadRequest, DocumentRecord | null> & { progress: number | null } {
  const [progress, setProgress] = useState<number | null>(null);
  const action = useAction(
    async ({ kind, source }: UploadRequest) => {
      const file = await (source === 'pdf' ? pickPdf() : pickImage('document'));
      if (!file) return null;
      setProgress(0);
      return upload('uploadDocument', {}, { fields: { kind }, file, onProgress: setProgress }).finally(() =>
        setProgress(null)
      );
    },
    { outdates: ['document'], inForm: true }
  );
  return { ...action, progress };
}
