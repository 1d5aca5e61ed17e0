import fc from 'fast-check';
import { EVERY_FAULT, type FaultyStorage } from '../stand-ins/faulty-storage';
import { anyAction, perform, performOn } from './support/actions';
import {
  journalIn,
  launch,
  launchWithContent,
  leftovers,
  settle,
  takeProblems,
  type App,
} from './support/launch';
import {
  afterAction,
  EMPTY_JOURNAL,
  nth,
  outlineOfPlain,
  outlineOfReal,
} from './support/plain-journal';
import { DAYS, PREFS, TODAY } from './support/samples';

async function onScreen(app: App) {
  const pages = await Promise.all(DAYS.map(app.page));
  return outlineOfReal(pages, await app.sheet(), app.shown().prefs.regionCode);
}

async function afterRelaunch(storage: FaultyStorage) {
  const { pages, sheet, prefs, total } = await journalIn(storage);
  expect([total, ...sheet.map(({ image }) => image)]).toEqual([
    sheet.length,
    ...sheet.map(({ width }) => `image ${width} wide`),
  ]);
  return outlineOfReal(pages, sheet, (prefs ?? PREFS).regionCode);
}

test('random edits, undos, deletes and relaunches agree with a plain model', async () => {
  const anyStep = fc.record({
    action: anyAction,
    then: fc.constantFrom('look', 'look', 'look', 'look', 'go on', 'go on', 'go on', 'relaunch'),
  });
  const agrees = fc.asyncProperty(
    fc.array(anyStep, { maxLength: 60, size: 'max' }),
    async (steps) => {
      let app = await launch();
      let model = EMPTY_JOURNAL;
      for (const [index, { action, then }] of steps.entries()) {
        expect(await perform(app, action, index + 1)).toBe(true);
        model = afterAction(model, action, index + 1);
        if (then === 'look') expect(await onScreen(app)).toEqual(outlineOfPlain(model));
        if (then === 'relaunch') [app, model] = [await app.relaunch(), { ...model, undo: null }];
      }
      expect(await afterRelaunch(app.storage)).toEqual(outlineOfPlain(model));
      expect([...takeProblems(), ...(await leftovers(app.storage))]).toEqual([]);
    },
  );
  await fc.assert(agrees, { seed: 3, numRuns: 120 });
});

test('after actions that overlap, and a failed write, the screen shows what is saved', async () => {
  const anySteps = fc.array(fc.record({ action: anyAction, pause: fc.nat(60) }), { maxLength: 12 });
  const agrees = fc.asyncProperty(
    anySteps,
    fc.integer({ min: 1, max: 40 }),
    async (steps, nthWrite) => {
      const app = await launchWithContent();
      await Promise.all([app.page(TODAY), app.sheet()]);
      app.storage.arm('failHalfway', nthWrite);
      const underWay = [];
      for (const [index, { action, pause }] of steps.entries()) {
        const { pages, sheet } = app.shown();
        underWay.push(
          performOn(app.journal, pages[action.day] ?? [], sheet!.stickers, action, index + 1),
        );
        for (let tick = 0; tick < pause; tick++) await Promise.resolve();
      }
      await Promise.all(underWay);
      app.storage.disarm();
      const shown = await onScreen(app);
      expect(shown).toEqual(await afterRelaunch(app.storage));
      expect(shown.items.filter(({ what }) => what === undefined)).toEqual([]);
    },
  );
  await fc.assert(agrees, { seed: 2, numRuns: 100 });
});

/** What can happen to the record store while the app is closed. */
const MISHAPS = {
  nothing() {},
  wipe: (records: Map<string, string>) => records.clear(),
  lose: (records: Map<string, string>, key: string) => records.delete(key),
  damage: (records: Map<string, string>, key: string) =>
    records.set(key, records.get(key)!.slice(0, -9)),
};

test('1,000 random histories with stops, failed writes and damage lose nothing', async () => {
  const anyStep = fc.record({
    action: anyAction,
    fault: fc.constantFrom(null, null, ...EVERY_FAULT),
    nthWrite: fc.oneof(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: 20 })),
    mishap: fc.constantFrom(...(Object.keys(MISHAPS) as (keyof typeof MISHAPS)[])),
  });
  let faultsStruck = 0;

  const losesNothing = fc.asyncProperty(
    fc.array(anyStep, { minLength: 4, maxLength: 12 }),
    async (steps) => {
      let app = await launch();
      let model = EMPTY_JOURNAL;
      for (const [index, { action, fault, nthWrite, mishap }] of steps.entries()) {
        const { storage } = app;
        const changed = afterAction(model, action, index + 1);
        if (fault) storage.arm(fault, nthWrite);
        const done = await perform(app, action, index + 1);
        storage.disarm();
        if (fault && storage.struck) faultsStruck++;
        expect(takeProblems().length > 0 || done).toBe(true);
        if (done) model = changed;

        if (storage.stopped) {
          const key = nth([...storage.records.keys()], action.index);
          if (key) MISHAPS[mishap](storage.records, key);
          const found = await afterRelaunch(storage);
          if (JSON.stringify(found) === JSON.stringify(outlineOfPlain(changed))) model = changed;
          expect(found).toEqual(outlineOfPlain(model));
          app = await app.relaunch();
        }
        if (!app.shown().history) model = { ...model, undo: null };
        expect(await onScreen(app)).toEqual(outlineOfPlain(model));
      }
      app = await app.relaunch();
      await settle();
      app.storage.records.clear();
      expect(await afterRelaunch(app.storage)).toEqual(outlineOfPlain(model));
    },
  );

  await fc.assert(losesNothing, { seed: 6, numRuns: 1000 });
  expect(faultsStruck).toBeGreaterThan(1000);
});
