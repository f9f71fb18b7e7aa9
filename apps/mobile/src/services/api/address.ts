const DEVELOPMENT_URL = 'http://localhost:3000';

function configuredUrl(): string {
  const configured: unknown = process.env.EXPO_PUBLIC_API_URL;
  const url = typeof configured === 'string' && configured ? configured : DEVELOPMENT_URL;
  if (!__DEV__ && !url.startsWith('https://')) {
    throw new Error('A release build needs an https address in EXPO_PUBLIC_API_URL.');
  }
  return url.replace(/\/+$/, '');
}

/** The backend's origin, without a trailing slash. */
export const API_URL = configuredUrl();
