import { BranchPickerScreen } from '../../screens/authenticated/BranchPicker';
import { BusinessProfileScreen } from '../../screens/authenticated/BusinessProfile';
import { ChangePasswordScreen } from '../../screens/authenticated/ChangePassword';
import { MoreScreen } from '../../screens/authenticated/More';
import { SettingsScreen } from '../../screens/authenticated/Settings';

export const tabScreens = { Settings: SettingsScreen, More: MoreScreen };

export const stackScreens = {
  Account: MoreScreen,
  BranchPicker: BranchPickerScreen,
  BusinessProfile: BusinessProfileScreen,
  ChangePassword: ChangePasswordScreen,
};
