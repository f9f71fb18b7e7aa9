import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { confineDirection } from './direction';
import { account } from './en/account';
import { billing } from './en/billing';
import { chat } from './en/chat';
import { common } from './en/common';
import { discovery } from './en/discovery';
import { flirts } from './en/flirts';
import { likes } from './en/likes';
import { moderation } from './en/moderation';
import { profile } from './en/profile';
import { safety } from './en/safety';

const en = {
  account,
  billing,
  chat,
  common,
  discovery,
  flirts,
  likes,
  moderation,
  profile,
  safety,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en } },
  lng: getLocales()[0].languageCode ?? 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Text is never rendered as markup, so a name's direction is all that can leak out of it.
  interpolation: { escape: confineDirection },
});

/** The language is chosen once, at start, so this needs no hook. */
export const { t } = i18n;
