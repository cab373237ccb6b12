import { fireEvent, screen } from '@testing-library/react-native';
import { queryClient } from '../../src/query/queryClient';
import { buildOrg, buildPage, buildUser } from '../support/records';
import { advanceTime, renderApp } from '../support/renderApp';

const NEW_USER = buildUser([], { name: '' });
const INVITATION = { id: 'invitation', kind: 'staff', org: buildOrg(), roles: ['gate_operator'] };

async function pressButton(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

function renderInvitee() {
  const routes = {
    'GET /invitations': buildPage([INVITATION]),
    'PATCH /me': ({ body }) => ({ ...NEW_USER, ...body }),
    'POST /invitations/invitation/accept': buildUser(['gate_operator']),
  };
  return renderApp({ user: NEW_USER, routes });
}

const listWrites = (requests) => requests.filter(({ route }) => /^(PATCH|POST \/invitations)/.test(route));

test('a colleague with no name cannot accept an invitation', async () => {
  const { requests } = await renderInvitee();
  await pressButton('Accept invitation');
  expect(listWrites(requests)).toEqual([]);
});

test('a colleague’s name is saved before they join', async () => {
  const { requests } = await renderInvitee();
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Meena');
  await pressButton('Accept invitation');
  expect(listWrites(requests)).toMatchObject([
    { route: 'PATCH /me', body: { name: 'Meena' } },
    { route: 'POST /invitations/invitation/accept' },
  ]);
});

test('an invitation that arrives during profile setup keeps what was typed', async () => {
  const routes = { 'GET /invitations': buildPage() };
  await renderApp({ user: NEW_USER, routes });
  fireEvent.changeText(screen.getByLabelText('Company name'), 'Tapi Trailers');
  await advanceTime();
  routes['GET /invitations'] = buildPage([INVITATION]);
  queryClient.invalidateQueries();
  await advanceTime();
  expect(screen.getByRole('button', { name: 'Your invitation' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Tapi Trailers');
});

test('leaving the support chat with an unsent message asks first', async () => {
  await renderApp({ user: buildUser(['shipper']), route: ['SupportChat'] });
  fireEvent.changeText(screen.getByLabelText('Message'), 'The gate will not let me in');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Settings changes the language', async () => {
  await renderApp({ user: buildUser(['shipper']), route: ['Settings'] });
  await pressButton('हिन्दी', 'radio');
  expect(screen.getByRole('heading', { name: 'सेटिंग' })).toBeOnTheScreen();
});
