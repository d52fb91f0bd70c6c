import type { IconName } from '@/constants/statuses';
import { useAccount, useBadges } from '@/hooks/account';
import { useText } from '@/hooks/useText';
import { useRole } from '@/stores/session';
import type { TabParams } from './routes';

export interface Tab {
  name: keyof TabParams;
  label: string;
  icon: IconName;
  activeIcon: IconName;
  badge?: number;
}

/** The tabs of whoever is signed in. */
export function useTabs(): Tab[] {
  const { t } = useText();
  const role = useRole();
  const badges = useBadges();
  const hasCompany = Boolean(useAccount().data?.recruiter);

  const home: Tab = {
    name: 'Home',
    label: t(role === 'recruiter' ? 'nav.dashboard' : 'nav.home'),
    icon: 'home-outline',
    activeIcon: 'home',
  };
  const map: Tab = { name: 'Map', label: t('nav.map'), icon: 'map-outline', activeIcon: 'map' };
  const applications: Tab = {
    name: 'Applications',
    label: t('nav.applications'),
    icon: 'file-tray-full-outline',
    activeIcon: 'file-tray-full',
    badge: badges?.applications,
  };
  const chats: Tab = {
    name: 'Chats',
    label: t('nav.chats'),
    icon: 'chatbubbles-outline',
    activeIcon: 'chatbubbles',
    badge: badges && badges.messages + badges.inquiries,
  };

  if (role === 'candidate') {
    return [
      home,
      map,
      applications,
      chats,
      { name: 'Profile', label: t('nav.profile'), icon: 'person-outline', activeIcon: 'person' },
    ];
  }
  if (!hasCompany) return [home, map];
  return [
    home,
    applications,
    { name: 'Talent', label: t('nav.talent'), icon: 'people-outline', activeIcon: 'people' },
    chats,
    { name: 'OwnCompany', label: t('nav.company'), icon: 'business-outline', activeIcon: 'business' },
  ];
}
