/** Navigator props for screens that lie under another. A phone's navigators need none. */
export const coveredScreens = { tabs: {}, stack: {}, stackOptions: {} };
