import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { addEventListener, getLinkingURL, openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import type { Links } from '../system';

export function createExpoLinks(): Links {
  // Android reports the latest link again whenever it recreates the activity.
  let lastDeliveredUrl: string | null = null;

  return {
    onLink(listener) {
      function deliverLink(url: string): void {
        lastDeliveredUrl = url;
        listener(url);
      }
      const launchUrl = getLinkingURL();
      if (launchUrl && launchUrl !== lastDeliveredUrl) deliverLink(launchUrl);
      const subscription = addEventListener('url', ({ url }) => deliverLink(url));
      return () => subscription.remove();
    },

    async openSettings(page) {
      // iOS offers no link to its system location switch.
      if (page === 'location' && Platform.OS === 'android')
        await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
      else await openSettings();
    },
  };
}
