import { getConfig, type ExpoConfig } from 'expo/config';
import { join } from 'node:path';

const rootConfig = getConfig(join(__dirname, '..'), { skipPlugins: true }).exp;

const config: ExpoConfig = {
  name: rootConfig.name,
  slug: rootConfig.slug,
  scheme: rootConfig.scheme,
  version: rootConfig.version,
  userInterfaceStyle: rootConfig.userInterfaceStyle,
  platforms: ['android', 'web'],
  android: { package: rootConfig.android?.package },
  web: { bundler: 'metro', output: 'single' },
  extra: { ...rootConfig.extra, router: { sitemap: false } },
};

export default config;
