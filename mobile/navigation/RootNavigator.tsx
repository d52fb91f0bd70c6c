import { APP_NAME, type Notice } from '@nahstelle/contract';
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactNode } from 'react';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useIsWide, useTheme } from '@/hooks/useTheme';
import { LinkScreen } from '@/screens/auth/LinkScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { CompanyScreen } from '@/screens/companies/CompanyScreen';
import { NotFoundScreen } from '@/screens/home/NotFoundScreen';
import { PostingScreen } from '@/screens/postings/PostingScreen';
import { showNotice } from '@/services/toast';
import { coveredScreens } from './coveredScreens';
import { deferred } from './deferred';
import { forRoles } from './forRoles';
import { currentTab, isShowing, navigationRef, openNotice } from './go';
import { linking } from './linking';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';
import { TopBar } from './TopBar';

const Stack = createNativeStackNavigator<StackParams>();

const Saved = forRoles({ candidate: deferred('SavedScreen') });
const Apply = forRoles({ candidate: deferred('ApplyScreen') });
const Application = forRoles({ candidate: deferred('ApplicationScreen'), recruiter: deferred('ReviewScreen') });
const OwnPostings = forRoles({ recruiter: deferred('OwnPostingsScreen') });
const PostingEditor = forRoles({ recruiter: deferred('PostingEditorScreen') });
const Inquiries = forRoles({ candidate: deferred('InquiriesScreen'), recruiter: deferred('InquiriesScreen') });
const Chat = forRoles({ candidate: deferred('ChatScreen'), recruiter: deferred('ChatScreen') });
const Invitation = deferred('InvitationScreen');
const Settings = deferred('SettingsScreen');
const Credits = deferred('CreditsScreen');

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
  const followTab = (): void => setActiveTab(currentTab());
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
      <Stack.Navigator {...coveredScreens.stack} screenOptions={{ headerShown: false, ...coveredScreens.stackOptions }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Link" component={LinkScreen} />
        <Stack.Screen name="Invitation" component={Invitation} />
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
        <Stack.Screen name="Settings" component={Settings} />
        <Stack.Screen name="Credits" component={Credits} />
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
