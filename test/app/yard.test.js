import { act, screen } from '@testing-library/react-native';
import { formatGreeting } from '../../src/lib/dates';
import { formatStay } from '../../src/lib/yard';
import { setLanguage } from '../../src/session/preferences';
import { buildPage, buildUser } from '../support/records';
import { renderApp } from '../support/renderApp';

test.each([
  ['2026-06-15T23:00:00Z', 'Under a day'],
  ['2026-06-17T00:00:00Z', '2 days'],
])('a stay from midnight to %s reads %s', (gateOutAt, expected) => {
  expect(formatStay({ gateInAt: '2026-06-15T00:00:00Z', gateOutAt })).toBe(expected);
});

test('the greeting follows a change of language', async () => {
  await renderApp({ user: buildUser(['yard_operator']), routes: { 'GET /yards': buildPage() } });
  const englishGreeting = formatGreeting();
  expect(screen.getByText(englishGreeting)).toBeOnTheScreen();
  await act(() => setLanguage('hi'));
  expect(screen.queryByText(englishGreeting)).toBeNull();
});
