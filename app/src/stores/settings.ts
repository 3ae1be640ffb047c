import { THEMES } from '@dive/core/accounts';
import { LANGUAGES } from '@dive/core/locales';
import * as z from 'zod';
import { createDeviceStore } from './device-store';

export const useSettings = createDeviceStore(
  'settings',
  z.object({
    theme: z.enum(THEMES).catch('system'),
    language: z.enum([...LANGUAGES, 'system']).catch('system'),
  }),
);
