import { BranchesScreen } from '../../screens/authenticated/Branches';
import { BranchFormScreen } from '../../screens/authenticated/BranchForm';
import { ServiceFormScreen } from '../../screens/authenticated/ServiceForm';
import { ServicesScreen } from '../../screens/authenticated/Services';
import { StaffScreen } from '../../screens/authenticated/Staff';
import { StaffFormScreen } from '../../screens/authenticated/StaffForm';

export const tabScreens = {};

export const stackScreens = {
  Branches: BranchesScreen,
  BranchForm: BranchFormScreen,
  Services: ServicesScreen,
  ServiceForm: ServiceFormScreen,
  Staff: StaffScreen,
  StaffForm: StaffFormScreen,
};
