// Metro resolves an imported asset to a reference for expo-asset and expo-image.
declare module '*.png' {
  const asset: number;
  export default asset;
}
