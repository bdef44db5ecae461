import type { CsvFile } from '@fitness/contract';

export function downloadCsv({ filename, csv }: CsvFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([csv], { type: 'text/csv;charset=utf-8' }));
  link.download = filename;
  link.click();
  URL.revokeObjectURL(link.href);
}
