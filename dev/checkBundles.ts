/** Fails when an exported phone bundle holds development code, and prints each bundle's size. */

import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|tests)\//;

for (const platform of ['ios', 'android']) {
  const directory = path.join('dist', '_expo', 'static', 'js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${directory} holds no Hermes bundle.`);
  const bundlePath = path.join(directory, bundleName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.some((source) => /^\/?adapters\//.test(source))) {
    throw new Error(`The ${platform} bundle lacks the production adapters.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}.`);
  }
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB, no development code`);
}
