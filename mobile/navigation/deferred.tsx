import * as screens from '@/screens/deferred';

/** A phone has every screen at hand. The browser fetches these after the first one shows. */
export const deferred = <Name extends keyof typeof screens>(name: Name): (typeof screens)[Name] => screens[name];
