import { File, Paths } from 'expo-file-system';
import ExpoPrint from 'expo-print/build/ExponentPrint';

import { pdf } from './pdf';

jest.mock('expo-print/build/ExponentPrint', () => ({ printToFileAsync: jest.fn() }));

const PAGE = { html: 'first', fileName: 'B1-20270109-0142.pdf', widthPt: 227, heightPt: 400 };

beforeEach(() => {
  ExpoPrint.printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'generated.pdf');
    file.write(html);
    return { uri: file.uri };
  });
});

test('renders on a page of the given size', async () => {
  await pdf.createFile(PAGE);

  expect(ExpoPrint.printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 227, height: 400 }),
  );
});

test('gives the file its name', async () => {
  expect(new File(await pdf.createFile(PAGE)).name).toBe('B1-20270109-0142.pdf');
});

test('replaces an earlier file of the same name', async () => {
  await pdf.createFile(PAGE);

  const uri = await pdf.createFile({ ...PAGE, html: 'second' });

  expect(await new File(uri).text()).toBe('second');
});
