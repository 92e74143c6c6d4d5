import { SchoolSettingsScreen } from '../../screens/admin/settings/SchoolSettingsScreen';
import { StaffMemberScreen } from '../../screens/admin/staff/StaffMemberScreen';
import { StaffScreen } from '../../screens/admin/staff/StaffScreen';
import { ProfileSetupScreen } from '../../screens/auth/profileSetup/ProfileSetupScreen';
import { AcceptInvitationScreen } from '../../screens/auth/signIn/AcceptInvitationScreen';
import { CodeSignInScreen } from '../../screens/auth/signIn/CodeSignInScreen';
import { RequestCodeScreen } from '../../screens/auth/signIn/RequestCodeScreen';
import { ResetPasswordScreen } from '../../screens/auth/signIn/ResetPasswordScreen';
import { SignInScreen } from '../../screens/auth/signIn/SignInScreen';
import { SignUpScreen } from '../../screens/auth/signIn/SignUpScreen';
import { AccountScreen } from '../../screens/common/account/AccountScreen';
import { DeleteAccountScreen } from '../../screens/common/account/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/common/account/EditProfileScreen';
import { ChildFormScreen } from '../../screens/parent/childForm/ChildFormScreen';
import type { Area } from '../types';

export type AccountsParams = {
  SignIn: undefined;
  SignUp: { email: string };
  RequestCode: { email: string; purpose: 'sign_in' | 'reset_password' };
  CodeSignIn: { email: string };
  ResetPassword: { email: string };
  AcceptInvitation: { email: string };
  ProfileSetup: undefined;
  EditProfile: undefined;
  ChildForm: { childId?: string } | undefined;
  DeleteAccount: undefined;
  Staff: undefined;
  StaffMember: { userId: string };
  SchoolSettings: undefined;
};

export const accountsArea: Area = {
  signedOut: {
    SignIn: SignInScreen,
    SignUp: SignUpScreen,
    RequestCode: RequestCodeScreen,
    CodeSignIn: CodeSignInScreen,
    ResetPassword: ResetPasswordScreen,
    AcceptInvitation: AcceptInvitationScreen,
  },
  setup: { ProfileSetup: ProfileSetupScreen, DeleteAccount: DeleteAccountScreen },
  tabs: { Account: AccountScreen },
  everyone: {
    EditProfile: EditProfileScreen,
    ChildForm: ChildFormScreen,
    DeleteAccount: DeleteAccountScreen,
  },
  admin: {
    Staff: StaffScreen,
    StaffMember: StaffMemberScreen,
    SchoolSettings: SchoolSettingsScreen,
  },
};
