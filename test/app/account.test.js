import { fireEvent, screen } from '@testing-library/react-native';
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
  fireEvent.changeText(screen.getAllByLabelText('Your name')[0], 'Meena');
  await pressButton('Accept invitation');
  expect(listWrites(requests)).toMatchObject([
    { route: 'PATCH /me', body: { name: 'Meena' } },
    { route: 'POST /invitations/invitation/accept' },
  ]);
});

test('Settings changes the language', async () => {
  await renderApp({ user: buildUser(['shipper']), route: ['Settings'] });
  await pressButton('हिन्दी', 'radio');
  expect(screen.getByRole('heading', { name: 'सेटिंग' })).toBeOnTheScreen();
});
