import {
  ApiError,
  commonErrors,
  importFileErrors,
  MAX_IMPORT_BYTES,
  type ImportJob,
  type ReceiptLine,
} from '@anime/contract';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { api, queryClient, usePages, type Pages } from '../../api';
import { pickFile } from '../../platform/files';
import { syncNow } from '../list';

const POLL_MS = 400;
/** Longer than the server's own wait for AniList. */
const SLOW_CALL_MS = 45_000;

function remember(job: ImportJob): ImportJob {
  queryClient.setQueryData(['imports', job.id], job);
  void queryClient.invalidateQueries({ queryKey: ['imports', 'past'] });
  return job;
}

export async function previewAnilist(body: { userName: string }): Promise<ImportJob> {
  return remember(await api.importFromAnilist({ body, timeoutMs: SLOW_CALL_MS }));
}

export async function previewFile(): Promise<ImportJob | null> {
  const file = await pickFile();
  if (file && file.size > MAX_IMPORT_BYTES) throw new ApiError(importFileErrors.fileTooLarge);
  return file && remember(await api.importFromFile({ body: file }));
}

export function useImportJob(id: string): UseQueryResult<ImportJob> {
  return useQuery({
    queryKey: ['imports', id],
    queryFn: () => api.getImport({ params: { id } }),
    refetchInterval: ({ state }) => state.data?.state === 'running' && POLL_MS,
  });
}

export function usePastImports(): Pages<ImportJob> {
  return usePages(['imports', 'past'], (cursor) => api.listImports({ query: { cursor } }));
}

export function useReceipt(id: string): Pages<ReceiptLine> {
  return usePages(['imports', id, 'receipt'], (cursor) => api.getReceipt({ params: { id }, query: { cursor } }));
}

/** The device's own edits go first: they win over an import, and an undo keeps them. */
function useJobStep<Input>(step: (input: Input) => Promise<ImportJob>): UseMutationResult<ImportJob, Error, Input> {
  return useMutation({
    async mutationFn(input) {
      if (!(await syncNow()))
        throw new ApiError(commonErrors.offline, {
          message: 'Há alterações deste aparelho esperando conexão. Tente de novo quando elas forem enviadas.',
        });
      return remember(await step(input));
    },
  });
}

export function useConfirmImport(id: string): UseMutationResult<ImportJob, Error, boolean> {
  return useJobStep((includeAll) => api.confirmImport({ params: { id }, body: { includeAll } }));
}

export function useUndoImport(id: string): UseMutationResult<ImportJob, Error, void> {
  return useJobStep(() => api.undoImport({ params: { id }, timeoutMs: SLOW_CALL_MS }));
}
