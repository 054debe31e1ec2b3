import { de } from './de';
import { en } from './en';

export const resources = { en: { translation: en }, de: { translation: de } };

export type Language = keyof typeof resources;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}
