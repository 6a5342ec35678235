import { buildPrivateSessionMessage } from './privateSessionMessage';

const privateSession = {
  date: '2027-01-16',
  durationMin: 90,
  supervisorName: 'Eva',
  routeNote: '',
};

test('the message lists the route and the focus steps', () => {
  const message = buildPrivateSessionMessage({ ...privateSession, routeNote: 'To the harbour' }, [
    'Hill starts',
    'Reversing',
  ]);

  expect(message.split('\n').slice(2)).toEqual([
    'Route: To the harbour',
    'To practise:',
    '• Hill starts',
    '• Reversing',
  ]);
});

test('the message omits the fields that are empty', () => {
  expect(buildPrivateSessionMessage(privateSession, [])).toBe(
    'Practice drive on Saturday 16 January, 1 h 30 min\nSupervisor: Eva',
  );
});
