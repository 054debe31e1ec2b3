import Config from 'react-native-config';

import appManifest from '../../../app.json';
import { readBuildConfig } from './buildConfig';

jest.mock('react-native-config', () => ({}));

beforeEach(() => {
  Object.assign(Config, {
    API_URL: 'https://api.example.com',
    OPEN_FOOD_FACTS_URL: 'https://food.example.com',
    CONTACT_EMAIL: 'support@example.com',
    GOOGLE_WEB_CLIENT_ID: 'web.apps.googleusercontent.com',
    GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
    APPLE_SERVICES_ID: 'app.cartlight.web',
    APPLE_REDIRECT_URL: 'https://api.example.com/apple-redirect',
  });
});

describe('readBuildConfig', () => {
  it("maps the settings to the app's configuration", () => {
    expect(readBuildConfig()).toEqual({
      apiUrl: 'https://api.example.com',
      openFoodFactsUrl: 'https://food.example.com',
      contactEmail: 'support@example.com',
      appVersion: appManifest.expo.version,
    });
  });

  it('removes a trailing slash and spaces from a base URL', () => {
    Config.API_URL = ' https://example.com/api/ ';

    expect(readBuildConfig().apiUrl).toBe('https://example.com/api');
  });

  it.each([
    ['API_URL', undefined],
    ['API_URL', 'http://api.example.com'],
    ['API_URL', 'api.example.com'],
    ['OPEN_FOOD_FACTS_URL', 'http://food.example.com'],
    ['CONTACT_EMAIL', 'support'],
    ['GOOGLE_WEB_CLIENT_ID', ''],
    ['GOOGLE_IOS_CLIENT_ID', 'com.googleusercontent.apps.ios'],
    ['APPLE_SERVICES_ID', ''],
    ['APPLE_REDIRECT_URL', 'http://api.example.com/apple-redirect'],
  ])('names %s when its value is %j', (name, value) => {
    Config[name] = value;

    expect(readBuildConfig).toThrow(name);
  });
});
