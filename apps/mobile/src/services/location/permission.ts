/** `blocked` means that only the device's settings can change the answer. */
export type LocationPermission = 'granted' | 'askable' | 'blocked';
