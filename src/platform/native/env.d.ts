/** Build configuration, which react-native-dotenv reads from `.env` or the environment. */
declare module '@env' {
  export const API_URL: string | undefined;
  export const GOOGLE_MAPS_API_KEY: string | undefined;
}
