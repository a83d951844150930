const DEVELOPMENT_API_URL = 'http://localhost:8000';

export function resolveApiUrl(configuredUrl: string | undefined, isDevelopment: boolean): string {
  if (isDevelopment) {
    return configuredUrl || DEVELOPMENT_API_URL;
  }
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(`A release build needs an https:// API_URL, but it is "${configuredUrl ?? ''}".`);
  }
  return configuredUrl;
}
