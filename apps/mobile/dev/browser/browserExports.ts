import type { FileExports } from '../../src/lib/services/fileExports';

async function openInNewTab(content: string, type: string) {
  window.open(URL.createObjectURL(new Blob([content], { type: `${type};charset=utf-8` })));
}

/** Shows each export in a new tab, in place of the share sheet. */
export const browserExports: FileExports = {
  sharePdf: ({ html }) => openInNewTab(html, 'text/html'),
  shareCsv: ({ content }) => openInNewTab(content, 'text/plain'),
  deleteFiles: () => Promise.resolve(),
};
