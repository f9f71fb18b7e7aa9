import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'TD',
  slug: 'td',
  scheme: 'td',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: '#000000',
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
};

export default config;
