// Exports the iOS and Android Hermes bundles to dist/, and checks them and the native config.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { type Bundle, findBundleViolations } from './native/bundle-checks';
import { findConfigViolations } from './native/config-checks';
import { introspectConfig, runExpo } from './native/expo-cli';

const OUTPUT_DIRECTORY = 'dist';

function readBundle(platform: string): Bundle {
  const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return { sizeBytes: statSync(bundlePath).size, sourcePaths: sourceMap.sources };
}

function reportResult(subject: string, violations: string[]): void {
  console.log(`${violations.length === 0 ? 'PASS' : 'FAIL'} ${subject}`);
  for (const violation of violations) console.log(`  ${violation}`);
  if (violations.length > 0) process.exitCode = 1;
}

for (const variant of ['preview', 'production'] as const) {
  reportResult(`${variant} config`, findConfigViolations(introspectConfig(variant)));
}

console.log(`Exporting the bundles to ${OUTPUT_DIRECTORY}/`);
runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], 'production');

for (const platform of ['ios', 'android']) {
  const bundle = readBundle(platform);
  const sizeMb = (bundle.sizeBytes / 1e6).toFixed(2);
  reportResult(`${platform} bundle, ${sizeMb} MB`, findBundleViolations(bundle));
}
