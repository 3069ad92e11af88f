import { fillInput, openRoute, tapButton } from '../steps';

export const GUEST_SCENARIO = [
  { route: 'SignIn', steps: [] },
  {
    route: 'SignIn',
    state: 'invalid',
    steps: [fillInput('email', 'sari'), tapButton('auth:signIn.title')],
  },
  { route: 'Register' },
  { route: 'AcceptInvitation' },
  { route: 'ForgotPassword' },
  { route: 'ResetPassword', steps: [openRoute('ResetPassword', { email: 'sari@example.com' })] },
];
