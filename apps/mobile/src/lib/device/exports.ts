import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { type Exports, PAGE_MARGIN_PT, type PaperSize } from '../services/exports';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-print writes here first; a file remains if the app is killed before it is moved. */
const PRINT_DIRECTORY_NAME = 'Print';

const PAGE_SIZES_PT: Record<PaperSize, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

function getExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const deviceExports: Exports = {
  async sharePdf({ fileName, html, paperSize }) {
    const margin = PAGE_MARGIN_PT;
    const { uri } = await printToFileAsync({
      html,
      ...PAGE_SIZES_PT[paperSize],
      // iOS only. Android takes its margins from the document's `@page` rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
    });
    const file = getExportFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async shareCsv({ fileName, content }) {
    const file = getExportFile(fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  async deleteFiles() {
    for (const name of [EXPORT_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
