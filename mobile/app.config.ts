import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the server's address to app.json. Phones refuse plain HTTP, and so does the build. */
export default function withApiAddress({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.API_URL ?? '';
  if (!/^https:\/\/[^\s/]+/.test(apiUrl)) {
    throw new Error(
      'Set API_URL to the https address of your server, such as https://api.example.org',
    );
  }
  return { ...config, extra: { apiUrl: apiUrl.replace(/\/+$/, '') } };
}
