import { addEventListener, getLinkingURL, openSettings } from 'expo-linking';
import type { Links } from '../system';

export const expoLinks: Links = {
  onLink(listener) {
    const launchUrl = getLinkingURL();
    if (launchUrl) listener(launchUrl);
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  openAppSettings: openSettings,
};
