import { APP_NAME, type Notice } from '@nahstelle/contract';
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactNode } from 'react';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useIsWide, useTheme } from '@/hooks/useTheme';
import { ApplicationScreen } from '@/screens/applications/ApplicationScreen';
import { ApplyScreen } from '@/screens/applications/ApplyScreen';
import { ReviewScreen } from '@/screens/applications/ReviewScreen';
import { LinkScreen } from '@/screens/auth/LinkScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { ChatScreen } from '@/screens/chat/ChatScreen';
import { CompanyScreen } from '@/screens/companies/CompanyScreen';
import { InvitationScreen } from '@/screens/companies/InvitationScreen';
import { NotFoundScreen } from '@/screens/home/NotFoundScreen';
import { OwnPostingsScreen } from '@/screens/postings/OwnPostingsScreen';
import { PostingEditorScreen } from '@/screens/postings/PostingEditorScreen';
import { PostingScreen } from '@/screens/postings/PostingScreen';
import { SavedScreen } from '@/screens/postings/SavedScreen';
import { CreditsScreen } from '@/screens/settings/CreditsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { InquiriesScreen } from '@/screens/talent/InquiriesScreen';
import { showNotice } from '@/services/toast';
import { forRoles } from './forRoles';
import { isShowing, navigationRef, openNotice } from './go';
import { linking } from './linking';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';
import { TopBar } from './TopBar';

const Stack = createNativeStackNavigator<StackParams>();

const Saved = forRoles({ candidate: SavedScreen });
const Apply = forRoles({ candidate: ApplyScreen });
const Application = forRoles({ candidate: ApplicationScreen, recruiter: ReviewScreen });
const OwnPostings = forRoles({ recruiter: OwnPostingsScreen });
const PostingEditor = forRoles({ recruiter: PostingEditorScreen });
const Inquiries = forRoles({ candidate: InquiriesScreen, recruiter: InquiriesScreen });
const Chat = forRoles({ candidate: ChatScreen, recruiter: ChatScreen });

function announce(notice: Notice): void {
  if (!isShowing(notice)) showNotice(notice.title, notice.body, () => openNotice(notice));
}

function LiveUpdates(): null {
  useLiveUpdates(announce);
  return null;
}

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page, card: colors.card } };
  }, [scheme, colors]);
}

export function RootNavigator(): ReactNode {
  const wide = useIsWide();
  const [activeTab, setActiveTab] = useState<string>();
  const followTab = (): void => {
    const tabs = navigationRef.getRootState()?.routes[0]?.state;
    setActiveTab(tabs?.routes[tabs.index ?? 0]?.name);
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={{ formatter: (options) => (options?.title ? `${options.title} – ${APP_NAME}` : APP_NAME) }}
      onReady={followTab}
      onStateChange={followTab}
    >
      <LiveUpdates />
      {wide && <TopBar active={activeTab} />}
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Link" component={LinkScreen} />
        <Stack.Screen name="Invitation" component={InvitationScreen} />
        <Stack.Screen name="Posting" component={PostingScreen} />
        <Stack.Screen name="Company" component={CompanyScreen} />
        <Stack.Screen name="Saved" component={Saved} />
        <Stack.Screen name="Apply" component={Apply} />
        <Stack.Screen name="Application" component={Application} />
        <Stack.Screen name="OwnPostings" component={OwnPostings} />
        <Stack.Screen name="NewPosting" component={PostingEditor} />
        <Stack.Screen name="EditPosting" component={PostingEditor} />
        <Stack.Screen name="Inquiries" component={Inquiries} />
        <Stack.Screen name="Chat" component={Chat} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
