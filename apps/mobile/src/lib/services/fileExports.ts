export type PaperSize = 'A4' | 'Letter';

export interface PdfExport {
  fileName: string;
  html: string;
  paperSize: PaperSize;
}

export interface CsvExport {
  fileName: string;
  content: string;
}

/** The share methods resolve when the share sheet closes, whether or not anything was sent. */
export interface FileExports {
  sharePdf(pdf: PdfExport): Promise<void>;
  shareCsv(csv: CsvExport): Promise<void>;
  /** Deletes every file that an earlier export wrote. */
  deleteFiles(): Promise<void>;
}
