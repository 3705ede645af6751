/** Where a download is kept. No part comes from a file's display name. */
export interface DownloadLocation {
  accountId: string;
  fileId: string;
  extension: string;
}

export interface DownloadRequest {
  url: string;
  accessToken: string;
  signal: AbortSignal;
  onProgress(byteCount: number): void;
}

export interface PickedFile {
  name: string;
  contentType: string;
  sizeBytes: number;
  /** What the platform's FormData takes for this file. */
  formPart: Blob;
  /** Deletes the copy that the picker made. */
  discard(): void;
}

export interface Files {
  /** Returns the URI of a complete earlier download. */
  findDownload(location: DownloadLocation): string | undefined;
  /** Resolves to the file's URI. Rejects with an ApiError, whose `status` is the server's. */
  download(location: DownloadLocation, request: DownloadRequest): Promise<string>;
  deleteDownloads(accountId: string): void;
  share(uri: string, contentType: string): Promise<void>;
  /** Resolves to undefined when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
}
