export const APP_NAME = 'Nahstelle';
export const APP_SCHEME = 'nahstelle';
/** The zone in which "a day" is counted for quotas, due dates and mail. */
export const HOME_TIME_ZONE = 'Europe/Berlin';

/** Paths of the screens that mail and shared links open. Tokens go in the fragment, which no server sees. */
export const appLinks = {
  posting: (id: string): string => `/postings/${id}`,
  application: (id: string): string => `/applications/${id}`,
  conversation: (id: string): string => `/chats/${id}`,
  inquiries: (): string => '/inquiries',
  signIn: (token: string): string => `/link#token=${token}`,
  invitation: (token: string): string => `/invitation#token=${token}`,
};
