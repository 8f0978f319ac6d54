// Metro resolves an imported asset to its numeric ID in the asset registry.

declare module '*.mov' {
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
