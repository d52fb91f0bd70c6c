import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Layer } from '@/components/ui/Layout';

function WhileFocused({ children }: { children: ReactNode }): ReactNode {
  return <Layer hidden={!useIsFocused()}>{children}</Layer>;
}

const screenLayout = ({ children }: { children: ReactNode }): ReactElement => <WhileFocused>{children}</WhileFocused>;

/**
 * The browser's navigators would take a covered screen out of the layout. Its list would then measure every row as
 * nothing, and draw them all. So such a screen is only made invisible.
 */
export const coveredScreens = {
  tabs: { screenLayout, detachInactiveScreens: false },
  stack: { screenLayout },
  stackOptions: { presentation: 'transparentModal' },
};
