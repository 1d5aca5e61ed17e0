import { existsSync, readFileSync } from 'node:fs';

interface JestReport {
  numPassedTests: number;
  numFailedTests: number;
  numRuntimeErrorTestSuites: number;
}

interface PlaywrightReport {
  stats: { expected: number; flaky: number; unexpected: number };
}

/** A runner that was never reached leaves no report. */
function readReport<Report>(path: string): Partial<Report> {
  return existsSync(path) ? (JSON.parse(readFileSync(path, 'utf8')) as Report) : {};
}

const {
  numPassedTests = 0,
  numFailedTests = 0,
  numRuntimeErrorTestSuites = 0,
} = readReport<JestReport>('jest-results.json');
const { stats } = readReport<PlaywrightReport>('test-results/playwright.json');

const passed = numPassedTests + (stats ? stats.expected + stats.flaky : 0);
const failed = numFailedTests + numRuntimeErrorTestSuites + (stats?.unexpected ?? 0);
console.log(`${passed} passed, ${failed} failed`);
