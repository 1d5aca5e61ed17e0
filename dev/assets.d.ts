declare module '*.wasm' {
  export { default } from '*.png';
}

declare module '*.woff2' {
  export { default } from '*.png';
}
