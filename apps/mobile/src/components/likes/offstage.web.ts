/** Unlike a transparent view, a hidden one is also out of the keyboard's reach. */
export const offstage = { visibility: 'hidden' };
