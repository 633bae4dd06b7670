// Stands for global.css: does for Jest what NativeWind's Metro plugin does for a phone.
import { execSync } from 'node:child_process';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

const css = execSync('npx tailwindcss --input global.css', {
  cwd: 'mobile',
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  stdio: 'pipe',
});

injectData(cssToReactNativeRuntime(css, { inlineRem: 16 }));
