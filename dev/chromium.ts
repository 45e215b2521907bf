import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export const VIEWPORTS = { phone: { width: 390, height: 844 }, tv: { width: 1920, height: 1080 } };

export function getChromiumLaunchOptions(): LaunchOptions {
  return { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') };
}
