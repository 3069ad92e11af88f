import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useActiveBranch } from '../hooks/branches';
import { useCounter } from '../hooks/devices';
import { useHasRecords } from '../hooks/records';
import { useCurrentStaff } from '../hooks/session';
import { useTheme } from '../theme';
import { HomeTabs } from './HomeTabs';
import { STACK_SCREENS } from './routes';
import { renderScreenBoundary } from './ScreenBoundary';

const Stack = createNativeStackNavigator();

function BlankScreen() {
  return null;
}

/** The screens that exist at each stage of a session. A stage opens on its first screen. */
const SCREENS_BY_STAGE = {
  signedOut: {
    SignIn: () => require('../screens/unauthenticated/SignIn').SignInScreen,
    Register: () => require('../screens/unauthenticated/Register').RegisterScreen,
    AcceptInvitation: () =>
      require('../screens/unauthenticated/AcceptInvitation').AcceptInvitationScreen,
    ForgotPassword: () => require('../screens/unauthenticated/ForgotPassword').ForgotPasswordScreen,
    ResetPassword: () => require('../screens/unauthenticated/ResetPassword').ResetPasswordScreen,
  },
  // `CounterLock` covers this stage.
  awaitingOperator: { NoOperator: () => BlankScreen },
  choosingBranch: {
    FirstBranchPicker: () =>
      require('../screens/authenticated/settings/BranchPicker').BranchPickerScreen,
  },
  syncing: { FirstSync: () => require('../screens/authenticated/sync/FirstSync').FirstSyncScreen },
  ready: { Home: () => HomeTabs, ...STACK_SCREENS },
};

function getStage({ staff, counter, branch, hasRecords }) {
  if (!staff) {
    return counter ? 'awaitingOperator' : 'signedOut';
  }
  if (!branch) {
    return 'choosingBranch';
  }
  return hasRecords ? 'ready' : 'syncing';
}

export function RootNavigator() {
  const { isTablet } = useTheme();
  const staff = useCurrentStaff();
  const counter = useCounter();
  const branch = useActiveBranch();
  const hasRecords = useHasRecords();
  const screens = SCREENS_BY_STAGE[getStage({ staff, counter, branch, hasRecords })];
  // On a phone in landscape, the header, footer and tab bar would leave no room for the content.
  const orientation = isTablet ? 'default' : 'portrait_up';

  return (
    <Stack.Navigator
      screenLayout={renderScreenBoundary}
      screenOptions={{ headerShown: false, orientation }}
    >
      {Object.entries(screens).map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Stack.Navigator>
  );
}
