import type { Role } from '@nahstelle/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Map: undefined;
  Applications: { postingId?: string; lane?: string } | undefined;
  Talent: undefined;
  Chats: undefined;
  Profile: undefined;
  OwnCompany: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SignIn: { signUpAs?: Role; thenSave?: string } | undefined;
  Link: { token: string };
  Invitation: { token: string };
  Posting: { id: string };
  Company: { id: string };
  Saved: undefined;
  Apply: { id: string };
  Application: { id: string };
  OwnPostings: undefined;
  NewPosting: undefined;
  EditPosting: { id: string };
  Inquiries: undefined;
  Chat: { id: string };
  Settings: undefined;
  Credits: undefined;
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns an app's routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
