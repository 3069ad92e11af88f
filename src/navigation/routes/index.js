import * as accountRoutes from './accountRoutes';
import * as customerRoutes from './customerRoutes';
import * as managementRoutes from './managementRoutes';
import * as payrollRoutes from './payrollRoutes';
import * as printingRoutes from './printingRoutes';
import * as reportRoutes from './reportRoutes';
import * as saleRoutes from './saleRoutes';
import * as shiftRoutes from './shiftRoutes';
import * as syncRoutes from './syncRoutes';
import * as teamRoutes from './teamRoutes';

const AREAS = [
  accountRoutes,
  customerRoutes,
  managementRoutes,
  payrollRoutes,
  printingRoutes,
  reportRoutes,
  saleRoutes,
  shiftRoutes,
  syncRoutes,
  teamRoutes,
];

export const TAB_SCREENS = Object.assign({}, ...AREAS.map((area) => area.tabScreens));
export const STACK_SCREENS = Object.assign({}, ...AREAS.map((area) => area.stackScreens));
