import { UPLOAD_TIMEOUT_MS } from '@/constants/documents';
import type { PickedFile } from '@/lib/adapters/files';

import { api, CURSOR_PAGING } from './api';
import { type DealArguments, invalidateDealTags, provideDealTags } from './dealsApi';
import type { Page, Schemas } from './types';

export type DealDocument = Schemas['DocumentRead'];
export type DocumentKind = Schemas['DocumentKind'];

interface Upload extends DealArguments {
  id: string;
  kind: DocumentKind;
  file: PickedFile;
  onProgress(byteCount: number): void;
}

function buildUploadForm({ id, kind, file }: Upload) {
  const form = new FormData();
  form.append('id', id);
  form.append('kind', kind);
  // React Native percent-encodes the file name of a part, so the name has its own field.
  form.append('name', file.name);
  form.append('file', file.formPart);
  return form;
}

const documentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listDocuments: build.infiniteQuery<Page<DealDocument>, DealArguments, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: `/deals/${queryArg.dealId}/documents`,
        params: { cursor: pageParam },
      }),
      providesTags: provideDealTags,
    }),
    uploadDocument: build.mutation<DealDocument, Upload>({
      query: (upload) => ({
        url: `/deals/${upload.dealId}/documents`,
        method: 'POST',
        headers: { 'Content-Type': 'multipart/form-data' },
        data: buildUploadForm(upload),
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ loaded }) => upload.onProgress(loaded),
      }),
      invalidatesTags: invalidateDealTags,
    }),
  }),
});

export const { useListDocumentsInfiniteQuery, useUploadDocumentMutation } = documentsApi;
