import Config from 'react-native-config';
import { z } from 'zod';

import appManifest from '../../../app.json';
import type { AppConfig } from '../config';

const httpsUrl = z.url({ protocol: /^https$/, error: 'Expected an https:// URL' });
const baseUrl = httpsUrl.transform((url) => url.replace(/\/+$/, ''));
const googleClientId = z.string().trim().endsWith('.apps.googleusercontent.com');

export const googleSettingsSchema = z.object({
  GOOGLE_WEB_CLIENT_ID: googleClientId,
  GOOGLE_IOS_CLIENT_ID: googleClientId,
});

export const appleSettingsSchema = z.object({
  APPLE_SERVICES_ID: z.string().trim().min(1),
  APPLE_REDIRECT_URL: httpsUrl,
});

const releaseSettingsSchema = z.object({
  API_URL: baseUrl,
  OPEN_FOOD_FACTS_URL: baseUrl,
  CONTACT_EMAIL: z.email(),
  ...googleSettingsSchema.shape,
  ...appleSettingsSchema.shape,
});

/** Parses the settings that the build compiled in from .env. The error names each invalid one. */
export function readSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  const result = schema.safeParse(Config);
  if (!result.success) {
    throw new Error(`Invalid build settings in .env:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** Also validates the sign-in settings, so that a release with a missing one fails at launch. */
export function readBuildConfig(): AppConfig {
  const settings = readSettings(releaseSettingsSchema);
  return {
    apiUrl: settings.API_URL,
    openFoodFactsUrl: settings.OPEN_FOOD_FACTS_URL,
    contactEmail: settings.CONTACT_EMAIL,
    appVersion: appManifest.expo.version,
  };
}
