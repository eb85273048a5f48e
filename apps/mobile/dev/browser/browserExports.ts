import type { Exports } from '../../src/lib/services/exports';

async function openInNewTab(content: string, type: string) {
  window.open(URL.createObjectURL(new Blob([content], { type: `${type};charset=utf-8` })));
}

/** Shows each export in a new tab, in place of the share sheet. */
export const browserExports: Exports = {
  sharePdf: ({ html }) => openInNewTab(html, 'text/html'),
  shareCsv: ({ content }) => openInNewTab(content, 'text/plain'),
  deleteFiles: () => Promise.resolve(),
};
