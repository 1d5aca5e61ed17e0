import type { Page } from '@playwright/test';

/** Every file that the dev entry holds, among the kept files or the scratch ones. */
export async function storedFiles(page: Page, table: 'files' | 'scratch') {
  const rows = await page.evaluate(async (table) => {
    const answer = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await answer(indexedDB.open('stickleaf'))).transaction(table).objectStore(table);
    const [names, files] = await Promise.all([store.getAllKeys(), store.getAll()].map(answer));
    return names.map((name, index) => ({ name, bytes: files[index] }));
  }, table);
  return rows.map(({ name, bytes }) => ({ name, bytes: Buffer.from(bytes) }));
}
