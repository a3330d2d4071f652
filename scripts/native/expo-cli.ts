import { execFileSync } from 'node:child_process';

import type { IntrospectedConfig } from './config-checks';

type Variant = 'development' | 'preview' | 'production';

/** Runs Expo CLI without network access and returns its standard output. */
export function runExpo(args: string[], variant: Variant): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

export function introspectConfig(variant: Variant): IntrospectedConfig {
  return JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], variant));
}
