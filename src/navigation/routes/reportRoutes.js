import { ExportScreen } from '../../screens/authenticated/Export';
import { ReportsScreen } from '../../screens/authenticated/Reports';

export const tabScreens = { Reports: ReportsScreen };

export const stackScreens = { Export: ExportScreen };
