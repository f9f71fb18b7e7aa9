import Constants from 'expo-constants';

/** Google sends an Android app back to a scheme that is named after its package. */
export const redirectUri = `${Constants.expoConfig?.android?.package ?? ''}:/oauthredirect`;
