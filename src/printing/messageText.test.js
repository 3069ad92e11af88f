import { createHeading, createRow, createSectionTitle, DIVIDER } from '../domain/receiptBlocks';
import { formatMessageText } from './messageText';

test('writes rows as label and value, and dividers as blank lines', () => {
  const blocks = [
    createHeading('Pangkas Jaya'),
    DIVIDER,
    createSectionTitle('Commission'),
    createRow('André', '24.000'),
  ];

  expect(formatMessageText({ blocks })).toBe('PANGKAS JAYA\n\nCommission\nAndré: 24.000');
});
