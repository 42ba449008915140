import { t } from 'i18next';

import type { AttachmentKind, FileExtension } from '@/api/schema';
import type { IconName } from '@/components/icon';
import type { Tone } from '@/theme/tokens';
import { languageTag } from '@/utils/locale';
import { joinParts } from '@/utils/text';

type FileType = { kind: AttachmentKind; icon: IconName; tone: Tone };

const IMAGE: FileType = { kind: 'image', icon: 'image-outline', tone: 'info' };
const TEXT: FileType = { kind: 'file', icon: 'document-text-outline', tone: 'info' };
const SPREADSHEET: FileType = { kind: 'file', icon: 'grid-outline', tone: 'primary' };
const PRESENTATION: FileType = { kind: 'file', icon: 'easel-outline', tone: 'warning' };
const OTHER: FileType = { kind: 'file', icon: 'document-outline', tone: 'neutral' };

/** Exactly the extensions that the server accepts. */
const FILE_TYPES: Record<FileExtension, FileType> = {
  jpg: IMAGE,
  jpeg: IMAGE,
  png: IMAGE,
  gif: IMAGE,
  webp: IMAGE,
  pdf: { ...TEXT, tone: 'neutral' },
  doc: TEXT,
  docx: TEXT,
  odt: TEXT,
  txt: TEXT,
  xls: SPREADSHEET,
  xlsx: SPREADSHEET,
  ods: SPREADSHEET,
  csv: SPREADSHEET,
  ppt: PRESENTATION,
  pptx: PRESENTATION,
  odp: PRESENTATION,
  zip: { ...OTHER, icon: 'archive-outline' },
  m4a: { ...OTHER, icon: 'musical-notes-outline' },
};

const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;
const sizeFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });

export function getExtension(fileName: string): string {
  return /\.(\w+)$/.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

export function isSupportedExtension(extension: string): extension is FileExtension {
  return Object.hasOwn(FILE_TYPES, extension);
}

export function getFileType(fileName: string): FileType {
  const extension = getExtension(fileName);
  return isSupportedExtension(extension) ? FILE_TYPES[extension] : OTHER;
}

function formatFileSize(bytes: number): string {
  return bytes < 1000 * KILOBYTE
    ? t('attachments.kilobytes', { size: Math.max(1, Math.round(bytes / KILOBYTE)) })
    : t('attachments.megabytes', { size: sizeFormat.format(bytes / MEGABYTE) });
}

/** "PDF · 240 KB" */
export function describeFile({ fileName, bytes }: { fileName: string; bytes: number }): string {
  return joinParts(getExtension(fileName).toUpperCase(), formatFileSize(bytes));
}
