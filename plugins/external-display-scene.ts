import { withBaseMod, type ConfigPlugin, type InfoPlist } from 'expo/config-plugins';

const SCENE_ROLE = 'UIWindowSceneSessionRoleExternalDisplayNonInteractive';

function getSceneConfigurations(infoPlist: InfoPlist): Record<string, unknown> | undefined {
  const manifest = infoPlist.UIApplicationSceneManifest as
    { UISceneConfigurations?: Record<string, unknown> } | undefined;
  return manifest?.UISceneConfigurations;
}

/**
 * Declares the external display's scene, which iOS 26 and earlier take from the scene manifest.
 *
 * List it after expo-build-properties. That plugin writes the manifest and refuses one that it did not
 * write, so this one removes its own entry before the other runs and adds it afterwards.
 */
const withExternalDisplayScene: ConfigPlugin = (config) =>
  withBaseMod<InfoPlist>(config, {
    platform: 'ios',
    mod: 'infoPlist',
    async action({ modRequest: { nextMod, ...modRequest }, ...modConfig }) {
      delete getSceneConfigurations(modConfig.modResults)?.[SCENE_ROLE];
      const result = await nextMod?.({ ...modConfig, modRequest });
      const configurations = result && getSceneConfigurations(result.modResults);
      if (!result || !configurations) {
        throw new Error(
          'UIApplicationSceneManifest is missing: set ios.enableSceneSupport in expo-build-properties',
        );
      }
      const externalScene = {
        UISceneConfigurationName: 'External Display',
        UISceneDelegateClassName: 'ExternalDisplaySceneDelegate',
      };
      // A copy, because expo-build-properties compares against the object that it assigned.
      result.modResults.UIApplicationSceneManifest = {
        UIApplicationSupportsMultipleScenes: false,
        UISceneConfigurations: { ...configurations, [SCENE_ROLE]: [externalScene] },
      };
      return result;
    },
  });

export default withExternalDisplayScene;
