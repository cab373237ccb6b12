import { useQuery } from '@tanstack/react-query';
import { httpClient } from '../src/api/client';
import { Notice } from '../src/components/Notice';
import { Text } from '../src/components/Text';
import { Chip } from '../src/components/choices';
import { showError } from '../src/components/feedback';
import { Column, Row } from '../src/components/layout';
import { saveSession } from '../src/session/sessionStore';

function SentCode({ phone, sentAt }) {
  const { data } = useQuery({
    queryKey: ['dev', 'sms', sentAt],
    queryFn: () => httpClient.request({ path: '/dev/sms', query: { phone } }),
  });
  const code = data?.items.find((message) => message.code)?.code;
  return code ? <Notice tone="neutral" icon="flask-outline" message={`Development code: ${code}`} /> : null;
}

function SeededAccounts() {
  const { data } = useQuery({
    queryKey: ['dev', 'logins'],
    queryFn: () => httpClient.request({ path: '/dev/logins' }),
    refetchInterval: (query) => (query.state.data ? false : 2000),
  });
  const signIn = (phone) =>
    httpClient.request({ path: '/dev/logins', method: 'POST', body: { phone } }).then(saveSession, showError);
  return (
    <Column gap="sm">
      <Text variant="label">Test logins</Text>
      <Row isWrapping>
        {data?.items.map(({ label, phone }) => (
          <Chip key={phone} label={label} onPress={() => signIn(phone)} />
        ))}
      </Row>
    </Column>
  );
}

/** One-tap sign-in for each seeded role, and the code that the fake SMS gateway has just sent. */
export function TestLogins({ phone, sentAt }) {
  return sentAt ? <SentCode phone={phone} sentAt={sentAt} /> : <SeededAccounts />;
}
