import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage, buildUser, NHAVA_SHEVA } from '../support/records';
import { advanceTime, renderApp } from '../support/renderApp';

const DECISION_ROUTE = 'POST /appointments/appointment/gate-events';
const PICKUP = {
  id: 'appointment',
  reference: 'G-30001',
  status: 'booked',
  appointmentType: 'pickup',
  slotStart: '2026-06-15T04:30:00Z',
  plate: 'MH12QW4321',
  containerNo: 'CSQU3054383',
  driverName: 'Arjun Singh',
  orgId: 'fleet',
  yardId: 'yard',
  yardOrgId: 'org',
  yardName: 'Uran Depot',
  yardCity: NHAVA_SHEVA,
};
const UNREAD_PLATE = { checks: [{ kind: 'plate', outcome: 'not_checked' }], faceMatch: null };

function renderGateCheck({ direction = 'entry', appointment = PICKUP, result = UNREAD_PLATE } = {}) {
  const routes = {
    'GET /appointments/appointment': appointment,
    'POST /appointments/appointment/gate-checks': result,
    'GET /yards/yard/line-orders': buildPage(),
    [DECISION_ROUTE]: { decision: 'allow' },
  };
  const route = ['GateCheck', { appointmentId: 'appointment', direction }];
  return renderApp({ user: buildUser(['gate_operator']), routes, route });
}

async function pressControl(name, role = 'button') {
  await advanceTime();
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

const listDecisions = (requests) =>
  requests.filter(({ route }) => route === DECISION_ROUTE).map(({ body }) => body);

test('a chosen reason is sent with the override', async () => {
  const { requests } = await renderGateCheck();
  await pressControl(/^Skip the photos/);
  await pressControl('Numbers checked by eye', 'radio');
  await pressControl('Allow with reason');
  expect(listDecisions(requests)).toMatchObject([
    { decision: 'allow', overrideReason: 'Numbers checked by eye' },
  ]);
});

test('an override with no reason chosen asks for one', async () => {
  const { requests } = await renderGateCheck();
  await pressControl(/^Skip the photos/);
  await pressControl('Allow with reason');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Known driver');
  await pressControl('Allow');
  expect(listDecisions(requests)).toMatchObject([{ decision: 'allow', overrideReason: 'Known driver' }]);
});

test('a container on hold is not offered a way out', async () => {
  await renderGateCheck({
    direction: 'exit',
    appointment: { ...PICKUP, status: 'admitted' },
    result: { ...UNREAD_PLATE, pickupContainer: { id: 'container', holdReason: 'Customs hold' } },
  });
  await pressControl(/^Skip the photos/);
  expect(screen.getByRole('button', { name: 'Check again' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Allow/ })).toBeNull();
});
