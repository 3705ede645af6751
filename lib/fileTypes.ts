export type FileType = 'pdf' | 'image' | 'other';

/** The image formats that both platforms draw. */
const IMAGE_TYPE_PATTERN = /^image\/(jpeg|png|gif|webp|heic|heif|bmp)$/;

interface NamedFile {
  name: string;
  contentType: string;
}

function findNameExtension(name: string) {
  return /\.([a-z0-9]{1,8})$/.exec(name.toLowerCase())?.[1];
}

/** Mail programs often send a PDF as application/octet-stream, so its name counts too. */
export function getFileType({ name, contentType }: NamedFile): FileType {
  if (IMAGE_TYPE_PATTERN.test(contentType)) return 'image';
  return contentType === 'application/pdf' || findNameExtension(name) === 'pdf' ? 'pdf' : 'other';
}

/** Letters and digits only, so it is safe in a path. iOS picks an app for a file by it. */
export function getFileExtension(file: NamedFile): string {
  if (getFileType(file) === 'pdf') return 'pdf';
  return IMAGE_TYPE_PATTERN.exec(file.contentType)?.[1] ?? findNameExtension(file.name) ?? 'bin';
}

/** "184 KB", "2.4 MB" */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.max(1, Math.round(sizeBytes / 1024));
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}
