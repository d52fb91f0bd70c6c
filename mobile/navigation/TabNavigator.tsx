import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useIsWide } from '@/hooks/useTheme';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { BottomBar } from './BottomBar';
import { coveredScreens } from './coveredScreens';
import { deferred } from './deferred';
import { forRoles } from './forRoles';
import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();

const Home = forRoles({
  guest: WelcomeScreen,
  candidate: deferred('CandidateHomeScreen'),
  recruiter: deferred('DashboardScreen'),
});
const Applications = forRoles({ candidate: deferred('MyApplicationsScreen'), recruiter: deferred('PipelineScreen') });
const Talent = forRoles({ recruiter: deferred('TalentScreen') });
const Chats = forRoles({ candidate: deferred('ChatsScreen'), recruiter: deferred('ChatsScreen') });
const Profile = forRoles({ candidate: deferred('ProfileScreen') });
const OwnCompany = forRoles({ recruiter: deferred('OwnCompanyScreen') });

export function TabNavigator(): ReactNode {
  const wide = useIsWide();
  return (
    <Tab.Navigator
      {...coveredScreens.tabs}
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
