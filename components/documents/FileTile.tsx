import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import type { Tone } from '@/constants/colors';
import { type FileType, getFileType } from '@/lib/fileTypes';

const TILES: Record<FileType, { icon: IconName; tone: Tone }> = {
  pdf: { icon: 'document-text-outline', tone: 'red' },
  image: { icon: 'image-outline', tone: 'teal' },
  other: { icon: 'document-outline', tone: 'blue' },
};

interface FileTileProps {
  file: { name: string; contentType: string };
  size?: number;
}

export function FileTile({ file, size }: FileTileProps) {
  return <IconTile {...TILES[getFileType(file)]} size={size} />;
}
