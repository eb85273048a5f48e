import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileExports } from './fileExports';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF = { fileName: 'report.pdf', html: '<head></head>', paperSize: 'A4' } as const;

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const directory = new Directory(Paths.cache, 'Print');
    directory.create({ idempotent: true });
    const file = new File(directory, 'random-name.pdf');
    file.write(`PDF of width ${options?.width}`);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');

it('shares the PDF under the requested name', async () => {
  await fileExports.sharePdf(PDF);

  expect(getSharedFile().name).toBe('report.pdf');
});

it('replaces an earlier PDF of the same name', async () => {
  await fileExports.sharePdf(PDF);

  await fileExports.sharePdf({ ...PDF, paperSize: 'Letter' });

  expect(await getSharedFile().text()).toBe('PDF of width 612');
});

it('sets the margins in the one way that the platform reads', async () => {
  await fileExports.sharePdf(PDF);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    width: 595,
    height: 842,
    ...Platform.select<object>({
      ios: { html: PDF.html, margins: { top: 42, right: 42, bottom: 42, left: 42 } },
      android: { html: '<head><style>@page { margin: 42pt }</style></head>' },
    }),
  });
});

it('shares the CSV content', async () => {
  await fileExports.shareCsv({ fileName: 'data.csv', content: 'a,b' });

  expect(await getSharedFile().text()).toBe('a,b');
});

it('deletes every exported file', async () => {
  await fileExports.sharePdf(PDF);
  await fileExports.shareCsv({ fileName: 'data.csv', content: 'a,b' });

  await fileExports.deleteFiles();

  expect(Paths.cache.list()).toEqual([]);
});
