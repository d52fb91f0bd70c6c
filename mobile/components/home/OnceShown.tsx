import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

/** A link opens its screen above Home. Until Home first shows, it neither loads anything nor animates a skeleton. */
export function OnceShown({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  const [shown, setShown] = useState(focused);
  if (focused && !shown) setShown(true);
  return shown && children;
}
