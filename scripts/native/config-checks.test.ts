import { findConfigViolations } from './config-checks';
import { introspectConfig } from './expo-cli';

let productionConfig;

beforeAll(() => {
  productionConfig = introspectConfig('production');
});

test('accepts the production config', () => {
  expect(findConfigViolations(productionConfig)).toEqual([]);
});

test('rejects the development config, which allows network access', () => {
  expect(findConfigViolations(introspectConfig('development'))).toContain(
    'android.permission.INTERNET is blocked: expected true, got false',
  );
});

test('rejects a push entitlement', () => {
  const config = JSON.parse(JSON.stringify(productionConfig));
  config._internal.modResults.ios.entitlements['aps-environment'] = 'production';
  expect(findConfigViolations(config)).toEqual([expect.stringContaining('aps-environment')]);
});

test('rejects an additional Android permission', () => {
  const config = JSON.parse(JSON.stringify(productionConfig));
  config._internal.modResults.android.manifest.manifest['uses-permission'].push({
    $: { 'android:name': 'android.permission.CAMERA' },
  });
  expect(findConfigViolations(config)).toEqual([expect.stringContaining('CAMERA')]);
});

test('rejects an icon path that does not exist', () => {
  expect(findConfigViolations({ ...productionConfig, icon: './missing.png' })).toEqual([
    'icon exists: expected true, got false',
  ]);
});
