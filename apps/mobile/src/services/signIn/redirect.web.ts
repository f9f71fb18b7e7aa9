import { maybeCompleteAuthSession } from 'expo-web-browser';

export const redirectUri = `${window.location.origin}/app/welcome`;

// In the pop-up that the provider sends back here, this hands the answer to the first window.
maybeCompleteAuthSession();
