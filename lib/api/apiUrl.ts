export function validateApiUrl(apiUrl: string | undefined, isDevelopmentBuild: boolean): string {
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set. Set it to the address of the server.');
  }
  if (!isDevelopmentBuild && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must use HTTPS in a release build, but is ${apiUrl}.`);
  }
  return apiUrl.replace(/\/+$/, '');
}
