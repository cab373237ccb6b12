import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { STACK_SCREENS } from '../../src/navigation/screens';
import { TABS } from '../../src/navigation/tabs';

const STOP_DIRECTORY = 'test/tour/stops';
/** The screens that `RootNavigator` shows in place of the tabs. */
const ROOT_SCREENS = ['SignIn', 'Onboarding', 'Restore', 'Suspended'];

test('the screenshot tour stops at exactly the registered screens', () => {
  // Read as text, because the stops import Playwright, which does not load under Jest.
  const source = readdirSync(STOP_DIRECTORY)
    .map((file) => readFileSync(path.join(STOP_DIRECTORY, file), 'utf8'))
    .join();
  const visitedScreens = [...source.matchAll(/\bscreen: '(\w+)'/g)].map((match) => match[1]);
  expect(new Set(visitedScreens)).toEqual(
    new Set([...ROOT_SCREENS, ...Object.keys(TABS), ...Object.keys(STACK_SCREENS)]),
  );
});
