/** A PDF opens in the browser's print view, another file is downloaded, and text is copied. */
import { showToast } from '../../../src/components/toast';
import type { DocumentAdapters, ExportedFile, TextFile } from '../../../src/platform/documents';
import type { ExportLogEntry } from '../exportLog';

const PDF_MIME_TYPE = 'application/pdf';
const FONT_URLS = import.meta.glob<string>('../../../assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

const contentsByUri = new Map<string, string>();
const printFrame = Object.assign(document.createElement('iframe'), { hidden: true });

window.exportLog = [];

async function deleteExportedFiles(): Promise<void> {
  contentsByUri.forEach((_content, uri) => URL.revokeObjectURL(uri));
  contentsByUri.clear();
}

async function createTextFile({ fileName, mimeType, content }: TextFile): Promise<ExportedFile> {
  await deleteExportedFiles();
  const uri = URL.createObjectURL(new Blob([content], { type: mimeType }));
  contentsByUri.set(uri, content);
  return { fileName, mimeType, uri };
}

function openPrintView(html: string): void {
  printFrame.srcdoc = html.replace(
    /url\("([\w-]+\.ttf)"\)/g,
    (_match, fileName: string) => `url("${FONT_URLS[`../../../assets/fonts/${fileName}`]}")`,
  );
  printFrame.onload = async () => {
    await Promise.all([...(printFrame.contentDocument?.fonts ?? [])].map(font => font.load()));
    printFrame.contentWindow?.print();
  };
  document.body.append(printFrame);
}

async function openFile(action: ExportLogEntry['action'], file: ExportedFile): Promise<void> {
  const { fileName, mimeType, uri } = file;
  const content = contentsByUri.get(uri) ?? '';
  window.exportLog.push({ action, fileName, mimeType, content });
  if (mimeType === PDF_MIME_TYPE) {
    openPrintView(content);
  } else {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  }
}

export const documentStandIns: DocumentAdapters = {
  createPdf: ({ fileName, html }) => createTextFile({ fileName, mimeType: PDF_MIME_TYPE, content: html }),
  createTextFile,
  viewFile: file => openFile('view', file),
  shareFile: file => openFile('share', file),
  async shareText(content) {
    window.exportLog.push({ action: 'share', fileName: '', mimeType: 'text/plain', content });
    await navigator.clipboard.writeText(content);
    showToast('The preview has no share sheet, so the text was copied.');
  },
  deleteExportedFiles,
};
