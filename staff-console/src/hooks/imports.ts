import { errorMessage } from '@fitness/client/react';
import {
  type ClassImportResult,
  getImportProgress,
  type ImportKind,
  type ImportLayout,
  type ImportProgress,
  type ImportResult,
  importClasses,
  importMembers,
  type RequestInput,
  readImportLayout,
  type TablePlace,
} from '@fitness/contract';
import { toast } from '@fitness/ui';
import { type UseMutationResult, useMutation, useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { api } from '@/lib/api';

const PROGRESS_POLL_MS = 500;

export interface ChosenFile {
  file: File;
  place?: TablePlace;
}

export function useImportLayoutMutation(
  kind: ImportKind,
): UseMutationResult<ImportLayout, Error, ChosenFile> {
  return useMutation({
    mutationFn: ({ file, place }) => api(readImportLayout, { file, query: { kind, ...place } }),
  });
}

export interface ImportRequest {
  file: File;
  query: RequestInput<typeof importClasses, 'query'>;
  dryRun: boolean;
}

export type AnyImportResult = ImportResult & Partial<ClassImportResult>;

export interface Progress {
  stage: ImportProgress['stage'] | 'sending';
  done: number;
}

/** Previews or imports a file. It needs no idempotency key, since a repeat changes nothing. */
export function useImportMutation(kind: ImportKind): {
  mutation: UseMutationResult<AnyImportResult, Error, ImportRequest>;
  progress: Progress;
} {
  const [id, setId] = useState('');
  const [sent, setSent] = useState(0);
  const mutation = useMutation<AnyImportResult, Error, ImportRequest>({
    mutationFn: ({ file, query, dryRun }) => {
      const progress = Math.random().toString(36).slice(2);
      setId(progress);
      setSent(0);
      const request = {
        file,
        query: { ...query, progress, dryRun: String(dryRun) },
        onProgress: setSent,
      };
      return api(kind === 'members' ? importMembers : importClasses, request);
    },
    // These also reach staff who have gone to another page meanwhile.
    onSuccess: (_, { dryRun, file }) => dryRun || toast.success(`Imported ${file.name}`),
    onError: (error, { dryRun, file }) =>
      dryRun || toast.error(`Check the import of ${file.name}`, errorMessage(error)),
  });

  // Another of the server's processes may answer, and know nothing of this import.
  const latest = useRef<{ id: string; progress: ImportProgress }>(undefined);
  const { data } = useQuery({
    queryKey: [getImportProgress.path, id],
    queryFn: () => api(getImportProgress, { params: { id } }),
    enabled: mutation.isPending && sent === 1,
    refetchInterval: PROGRESS_POLL_MS,
  });
  if (data?.progress) latest.current = { id, progress: data.progress };
  const known = latest.current?.id === id ? latest.current.progress : undefined;
  return {
    mutation,
    progress: known ?? { stage: sent < 1 ? 'sending' : 'reading', done: sent % 1 },
  };
}
