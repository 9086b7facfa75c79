/** Lets tools load app.config.ts without real keys. Nothing connects to these values. */
export const exampleReleaseSettings = {
  EXPO_PUBLIC_API_URL: 'https://weighpoint.example',
  EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: 'pk.example',
  GOOGLE_SERVICES_PLIST: 'GoogleService-Info.plist',
  GOOGLE_SERVICES_JSON: 'google-services.json',
};
