import { navigate } from '../support/app';
import { CRASH_MESSAGE, crashScreen } from '../support/crash';
import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  { name: 'settings', library: 'empty', arrange: (page) => navigate(page, '/settings') },
  {
    name: 'settings-language',
    library: 'empty',
    async arrange(page) {
      await navigate(page, '/settings');
      await page.getByRole('button', { name: 'Language' }).click();
    },
  },
  { name: 'about', library: 'empty', arrange: (page) => navigate(page, '/about') },
  { name: 'licences', library: 'empty', arrange: (page) => navigate(page, '/licences') },
  { name: 'crash', library: 'empty', allowedConsoleErrors: [CRASH_MESSAGE], arrange: crashScreen },
];
