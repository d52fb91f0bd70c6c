import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import { useIsWide } from '@/hooks/useTheme';
import { MyApplicationsScreen } from '@/screens/applications/MyApplicationsScreen';
import { PipelineScreen } from '@/screens/applications/PipelineScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { ChatsScreen } from '@/screens/chat/ChatsScreen';
import { OwnCompanyScreen } from '@/screens/companies/OwnCompanyScreen';
import { CandidateHomeScreen } from '@/screens/home/CandidateHomeScreen';
import { DashboardScreen } from '@/screens/home/DashboardScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { TalentScreen } from '@/screens/talent/TalentScreen';
import { BottomBar } from './BottomBar';
import { forRoles } from './forRoles';
import type { TabParams } from './routes';

// Off by default in the browser, where it takes the tabs that are not showing out of the keyboard's reach.
enableScreens();

const Tab = createBottomTabNavigator<TabParams>();

const Home = forRoles({ guest: WelcomeScreen, candidate: CandidateHomeScreen, recruiter: DashboardScreen });
const Applications = forRoles({ candidate: MyApplicationsScreen, recruiter: PipelineScreen });
const Talent = forRoles({ recruiter: TalentScreen });
const Chats = forRoles({ candidate: ChatsScreen, recruiter: ChatsScreen });
const Profile = forRoles({ candidate: ProfileScreen });
const OwnCompany = forRoles({ recruiter: OwnCompanyScreen });

export function TabNavigator(): ReactNode {
  const wide = useIsWide();
  return (
    <Tab.Navigator
      detachInactiveScreens
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !wide && <BottomBar active={state.routes[state.index]?.name} />}
    >
      <Tab.Screen name="Home" component={Home} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Applications" component={Applications} />
      <Tab.Screen name="Talent" component={Talent} />
      <Tab.Screen name="Chats" component={Chats} />
      <Tab.Screen name="Profile" component={Profile} />
      <Tab.Screen name="OwnCompany" component={OwnCompany} />
    </Tab.Navigator>
  );
}
