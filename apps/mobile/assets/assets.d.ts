// Metro turns an imported asset into a handle that expo-asset and the image components accept.
declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module '*.svg' {
  export { default } from '*.png';
}

declare module '*.onnx' {
  export { default } from '*.png';
}
