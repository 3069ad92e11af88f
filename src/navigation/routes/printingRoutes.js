import { PrinterScreen } from '../../screens/authenticated/Printer';
import { ReceiptScreen } from '../../screens/authenticated/Receipt';

export const tabScreens = {};

export const stackScreens = { Receipt: ReceiptScreen, Printer: PrinterScreen };
