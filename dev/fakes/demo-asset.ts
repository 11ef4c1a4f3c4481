import { Asset } from 'expo-asset';

import type { DemoAsset } from '@/services/demo-asset';
import type { FileSystem } from '@/services/file-system';

import { copyBrowserFiles } from './file-picker';

export function createBrowserDemoAsset(fileSystem: FileSystem): DemoAsset {
  return {
    async getFile() {
      const response = await fetch(Asset.fromModule(require('../../assets/demo.smxd')).uri);
      const [file] = await copyBrowserFiles(fileSystem, [new File([await response.blob()], 'demo.smxd')]);
      return file;
    },
  };
}
