import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

const PHONES = [
  { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
];

const projects = PHONES.flatMap(phone =>
  ['dark', 'light'].flatMap(theme =>
    ['en', 'fr'].map(language => ({
      name: `${theme}-${language}-${phone.viewport.width}`,
      use: { ...phone, theme, language, deviceScaleFactor: 2 },
    })),
  ),
);

export default defineConfig(baseConfig, { testMatch: '*.screenshots.ts', projects });
