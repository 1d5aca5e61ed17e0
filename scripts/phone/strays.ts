const DEVELOPMENT_FOLDERS = /^\/(dev|test|bench|scripts)\//;
const OWN_TESTS = /^\/(apps|packages)\/.*\.test\.tsx?$/;
const DEVELOPMENT_PACKAGES =
  /\/node_modules\/(date-holidays|matter-js|onnxruntime-(web|node)|canvaskit-wasm|react-native-web)\//;

/** The modules that must not be on a phone. Paths start at the repository's root. */
export function straysAmong(sources: string[]): string[] {
  return sources.filter((source) =>
    [DEVELOPMENT_FOLDERS, OWN_TESTS, DEVELOPMENT_PACKAGES].some((pattern) => pattern.test(source)),
  );
}
