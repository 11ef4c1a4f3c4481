import type { LicenceList } from '@/about/licence-list';

import { resolveAutolinking } from '../phone/autolinking';
import { listBundledPackages, PLATFORMS } from '../phone/bundle-sources';
import { createLicenceList } from './create-licence-list';
import { readPackageCredit } from './licence-text';
import { listNativeCredits } from './native-credits';

export const LICENCE_LIST_PATH = 'src/about/generated/licences.json';

/** Needs the bundles of `npm run build:phone`. */
export function listShippedLicences(): LicenceList {
  const linkedPackages = PLATFORMS.flatMap((platform) => resolveAutolinking(platform).packageDirectories);
  const directories = [...listBundledPackages(), ...linkedPackages].filter((directory) =>
    directory.startsWith('node_modules/'),
  );
  return createLicenceList([...directories.map(readPackageCredit), ...listNativeCredits()]);
}
