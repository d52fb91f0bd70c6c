import { APP_SCHEME } from '@nahstelle/contract';
import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';
import { serverUrl } from '@/constants/config';
import type { StackParams } from './routes';

export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/'), `${APP_SCHEME}://`, serverUrl],
  // React Navigation's own gives up after 150 ms, which loses the link on a slow phone's cold start.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Map: 'map',
          Applications: 'applications',
          Talent: 'talent',
          Chats: 'chats',
          Profile: 'profile',
          OwnCompany: 'company',
        },
      },
      SignIn: 'sign-in',
      Link: 'link',
      Invitation: 'invitation',
      Posting: 'postings/:id',
      Apply: 'postings/:id/apply',
      EditPosting: 'postings/:id/edit',
      NewPosting: 'company/postings/new',
      OwnPostings: 'company/postings',
      Company: 'companies/:id',
      Saved: 'saved',
      Application: 'applications/:id',
      Inquiries: 'inquiries',
      Chat: 'chats/:id',
      Settings: 'settings',
      Credits: 'credits',
      NotFound: '*',
    },
  },
  // A mailed token travels in the fragment. It becomes the screen's parameter, but never part of a URL's query.
  getStateFromPath: (path, config) => {
    const whole = Platform.OS === 'web' ? path + window.location.hash : path;
    return getStateFromPath(whole.replace('#token=', '?token=').replace(/#.*/, ''), config);
  },
  getPathFromState: (state, config) => getPathFromState(state, config).replace(/\?token=.*/, ''),
};
