import '@/i18n/plural-rules';

import { createNativeServices } from '@/native/services';
import { registerApp } from '@/register-app';

registerApp(createNativeServices());
