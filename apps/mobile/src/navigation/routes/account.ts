import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';
import { SignUpScreen } from '../../screens/account/SignUpScreen';
import { useIsSignedIn, useIsSignedOut } from '../stages';

export const accountRoutes = {
  SignIn: { screen: SignInScreen, if: useIsSignedOut, linking: 'sign-in' },
  SignUp: { screen: SignUpScreen, if: useIsSignedOut, linking: 'sign-up' },
  DeleteAccount: { screen: DeleteAccountScreen, if: useIsSignedIn, linking: 'delete-account' },
};
