import { exists, moveFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { viewDocument } from '@react-native-documents/viewer';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';

import { documentAdapters } from './documents';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  isErrorWithCode: (error: object) => 'code' in error,
  viewDocument: jest.fn(),
}));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const { createPdf, createTextFile, viewFile, shareFile } = documentAdapters;
const DOCUMENT = {
  fileName: 'Köln 2027-01.pdf',
  html: '<head></head>',
  format: { width: 595, height: 842, margin: 40 },
};
const FILE = {
  fileName: DOCUMENT.fileName,
  mimeType: 'application/pdf',
  uri: 'file:///cache/exports/K%C3%B6ln%202027-01.pdf',
};

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(generatePDF).mockResolvedValue({ filePath: '/cache/PDF_1.pdf' });
  jest.mocked(moveFile).mockResolvedValue();
});

it('gives iOS the margin as padding only, on a white page with backgrounds', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createPdf(DOCUMENT);

  expect(generatePDF).toHaveBeenCalledWith({
    html: '<head><style>@page { margin: 0 }</style></head>',
    width: 595,
    height: 842,
    padding: 40,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
});

it('gives Android the fonts directory as the base URL, and no output directory', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createPdf(DOCUMENT);

  expect(generatePDF).toHaveBeenCalledWith({
    html: DOCUMENT.html,
    width: 595,
    height: 842,
    baseURL: 'file:///android_asset/fonts/',
  });
});

it('renames the converter’s file and returns an encoded URI', async () => {
  expect(await createPdf(DOCUMENT)).toEqual(FILE);
  expect(moveFile).toHaveBeenCalledWith('/cache/PDF_1.pdf', '/cache/exports/Köln 2027-01.pdf');
});

it('deletes the previous export first', async () => {
  jest.mocked(exists).mockResolvedValue(true);

  await createPdf(DOCUMENT);

  expect(unlink).toHaveBeenCalledWith('/cache/exports');
});

it('deletes the converter’s file if it cannot be renamed', async () => {
  jest.mocked(moveFile).mockRejectedValue(new Error('EACCES'));

  await expect(createPdf(DOCUMENT)).rejects.toMatchObject({ code: 'file_not_created' });
  expect(unlink).toHaveBeenCalledWith('/cache/PDF_1.pdf');
});

it('starts the next conversion only after a stalled one has timed out', async () => {
  jest.mocked(generatePDF).mockReturnValueOnce(new Promise(() => undefined));
  const results = Promise.allSettled([createPdf(DOCUMENT), createPdf(DOCUMENT)]);

  await jest.advanceTimersByTimeAsync(59_000);
  expect(generatePDF).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1_000);

  expect((await results).map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});

it('reports full storage', async () => {
  jest.mocked(writeFile).mockRejectedValue(new Error('ENOSPC (No space left on device)'));

  await expect(
    createTextFile({ fileName: 'a.csv', mimeType: 'text/csv', content: '' }),
  ).rejects.toMatchObject({ code: 'storage_full' });
});

it('reports a phone without a PDF viewer', async () => {
  jest.mocked(viewDocument).mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(viewFile(FILE)).rejects.toMatchObject({ code: 'no_pdf_viewer' });
});

it('opens the share sheet so that cancelling is not an error', async () => {
  await shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith({ url: FILE.uri, type: 'application/pdf', failOnCancel: false });
});
