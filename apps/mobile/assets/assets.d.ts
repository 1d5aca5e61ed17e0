// Metro turns an imported asset into a handle that expo-asset and the image components accept.
declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module '*.svg' {
  const asset: number;
  export default asset;
}

declare module '*.onnx' {
  const asset: number;
  export default asset;
}
