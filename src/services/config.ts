export interface AppConfig {
  /** Base URL of the Cartlight server, without a trailing slash. */
  apiUrl: string;
  /** Base URL of Open Food Facts, without a trailing slash. */
  openFoodFactsUrl: string;
  /** The operator's address, which Open Food Facts requires in the User-Agent header. */
  contactEmail: string;
  appVersion: string;
}
