import { Directory, File, Paths } from 'expo-file-system';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileExports, PaperSize } from '../services/fileExports';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-print writes here first; a file remains if the app is killed before it is moved. */
const PRINT_DIRECTORY_NAME = 'Print';

const MARGIN_PT = 42;
const PAGE_SIZES_PT: Record<PaperSize, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

/** iOS takes page margins as an option; Android reads them from a CSS `@page` rule. */
function addMargins(html: string): FilePrintOptions {
  return Platform.OS === 'ios'
    ? { html, margins: { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT } }
    : { html: html.replace('</head>', `<style>@page { margin: ${MARGIN_PT}pt }</style></head>`) };
}

function getExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const fileExports: FileExports = {
  async sharePdf({ fileName, html, paperSize }) {
    const { uri } = await printToFileAsync({ ...addMargins(html), ...PAGE_SIZES_PT[paperSize] });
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
