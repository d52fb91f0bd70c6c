import type { Notice } from '@nahstelle/contract';
import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import type { StackParams, TabParams } from './routes';

export const navigationRef = createNavigationContainerRef<StackParams>();

type Target<Params, Name extends keyof Params> = undefined extends Params[Name]
  ? [name: Name, params?: Params[Name]]
  : [name: Name, params: Params[Name]];

function isRoute(
  route: { name: string; params?: object } | undefined,
  name: string,
  params: object | undefined
): boolean {
  return route?.name === name && JSON.stringify(route.params) === JSON.stringify(params);
}

/** Navigation that needs no hook, so that the rows of a long list do not re-render with the navigation state. */
export const go = {
  to<Name extends keyof StackParams>(...[name, params]: Target<StackParams, Name>): void {
    if (!isRoute(navigationRef.getCurrentRoute(), name, params))
      navigationRef.dispatch(StackActions.push(name, params));
  },
  /** Leaves this screen for that one, which is not opened twice if it lies just below. */
  replace<Name extends keyof StackParams>(...[name, params]: Target<StackParams, Name>): void {
    const below = navigationRef.getRootState()?.routes.at(-2);
    navigationRef.dispatch(isRoute(below, name, params) ? StackActions.pop() : StackActions.replace(name, params));
  },
  tab<Name extends keyof TabParams>(...[screen, params]: Target<TabParams, Name>): void {
    navigationRef.dispatch(StackActions.popTo('Tabs', { screen, params }));
  },
  back(): void {
    if (navigationRef.canGoBack()) navigationRef.goBack();
    else go.tab('Home');
  },
  /** Home, with no way back. */
  restart(): void {
    navigationRef.resetRoot({ routes: [{ name: 'Tabs' }] });
  },
};

const tabOfScreen: Record<string, keyof TabParams> = { Application: 'Applications', Chat: 'Chats', Inquiries: 'Chats' };

/** The tab that the open screen belongs to, else the one that it was opened from. */
export function currentTab(): string | undefined {
  const tabs = navigationRef.getRootState()?.routes[0]?.state;
  return tabOfScreen[navigationRef.getCurrentRoute()?.name ?? ''] ?? tabs?.routes[tabs.index ?? 0]?.name;
}

type NoticeTarget = ['Chat' | 'Application', { id: string }] | ['Inquiries', undefined];

function targetOf({ kind, conversationId, applicationId }: Notice): NoticeTarget {
  if (conversationId && (kind === 'message' || !applicationId)) return ['Chat', { id: conversationId }];
  return applicationId ? ['Application', { id: applicationId }] : ['Inquiries', undefined];
}

export function openNotice(notice: Notice): void {
  const [name, params] = targetOf(notice);
  if (!isShowing(notice)) navigationRef.dispatch(StackActions.push(name, params));
}

export function isShowing(notice: Notice): boolean {
  const [name, params] = targetOf(notice);
  return isRoute(navigationRef.getCurrentRoute(), name, params);
}
