import { CachesDirectoryPath, exists, mkdir, moveFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import { Platform } from 'react-native';
import { generatePDF, type PDFOptions } from 'react-native-html-to-pdf';
import Share from 'react-native-share';

import { AppError } from '../../api/errors';
import type { DocumentAdapters, ExportedFile, PdfDocument, TextFile } from '../documents';

// On Android, the file providers of the viewer and of the share sheet both cover the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;
const CONVERSION_TIMEOUT_MS = 60_000;

function buildPdfOptions({ html, format: { width, height, margin } }: PdfDocument): PDFOptions {
  if (Platform.OS === 'android') {
    return { html, width, height, baseURL: 'file:///android_asset/fonts/' };
  }
  // iOS resolves the fonts against the app bundle, and takes the margin from `padding`. Resetting the
  // `@page` margin stops WebKit versions that support the rule from applying the margin twice.
  return {
    html: html.replace('</head>', '<style>@page { margin: 0 }</style></head>'),
    width,
    height,
    padding: margin,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  };
}

/** On iOS, `generatePDF` never settles if the web view fails. */
function convertToPdf(document: PdfDocument): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, CONVERSION_TIMEOUT_MS, new Error('generatePDF timed out.'));
    generatePDF(buildPdfOptions(document))
      .then(({ filePath }) => resolve(filePath), reject)
      .finally(() => clearTimeout(timer));
  });
}

async function deleteExportedFiles(): Promise<void> {
  if (await exists(EXPORT_DIRECTORY)) {
    await unlink(EXPORT_DIRECTORY);
  }
}

let lastCreation: Promise<unknown> = Promise.resolve();

/**
 * Runs one creation at a time, since the converter is a singleton. A file must outlive `viewDocument`
 * and `Share.open`, which resolve before the receiving app has read it, so the next creation deletes it.
 */
function createFile(
  fileName: string,
  mimeType: string,
  writeToPath: (path: string) => Promise<void>,
): Promise<ExportedFile> {
  const creation = lastCreation.then(async () => {
    try {
      await deleteExportedFiles();
      await mkdir(EXPORT_DIRECTORY);
      await writeToPath(`${EXPORT_DIRECTORY}/${fileName}`);
    } catch (error) {
      const isStorageFull = /ENOSPC|no space|enough space/i.test(String(error));
      throw new AppError(isStorageFull ? 'storage_full' : 'file_not_created', String(error));
    }
    return { fileName, mimeType, uri: `file://${EXPORT_DIRECTORY}/${encodeURIComponent(fileName)}` };
  });
  lastCreation = creation.catch(() => undefined);
  return creation;
}

/** Android appends random digits to the converter's file name, so the file is renamed afterwards. */
function createPdf(document: PdfDocument): Promise<ExportedFile> {
  return createFile(document.fileName, 'application/pdf', async path => {
    const temporaryPath = await convertToPdf(document);
    await moveFile(temporaryPath, path).catch(async error => {
      await unlink(temporaryPath);
      throw error;
    });
  });
}

function createTextFile({ fileName, mimeType, content }: TextFile): Promise<ExportedFile> {
  return createFile(fileName, mimeType, path => writeFile(path, content, 'utf8'));
}

async function viewFile({ uri, mimeType, fileName }: ExportedFile): Promise<void> {
  try {
    await viewDocument({ uri, mimeType, headerTitle: fileName });
  } catch (error) {
    const hasNoViewer = isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE;
    throw new AppError(hasNoViewer ? 'no_pdf_viewer' : 'file_unreadable', String(error));
  }
}

async function openShareSheet(content: { url: string; type: string } | { message: string }): Promise<void> {
  try {
    await Share.open({ ...content, failOnCancel: false });
  } catch (error) {
    throw new AppError('share_failed', String(error));
  }
}

export const documentAdapters: DocumentAdapters = {
  createPdf,
  createTextFile,
  viewFile,
  shareFile: ({ uri, mimeType }) => openShareSheet({ url: uri, type: mimeType }),
  shareText: message => openShareSheet({ message }),
  deleteExportedFiles,
};
