/** Metro resolves an imported asset file to its numeric module id. */
declare module '*.webp' {
  const assetId: number;
  export default assetId;
}
declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}
declare module '*.png' {
  const assetId: number;
  export default assetId;
}
declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
