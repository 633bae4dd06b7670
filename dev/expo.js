// Runs the Expo CLI without its telemetry or any download.
Object.assign(process.env, {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
});

// An export is served by the API itself. A started app has to be told where that listens.
if (process.argv[2] !== 'export') process.env.EXPO_PUBLIC_API_PORT = process.env.PORT ?? '4000';

await import('expo/bin/cli');
