import type { ReactNode } from 'react';
import { useRequestCodeMutation, useVerifyCodeMutation } from '@/api/generated';
import { Chip } from '@/components/chip';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useAction } from '@/features/common/use-action';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/session-thunks';
import { INBOX_URL } from './addresses';
import { readSignInCode } from './mail-inbox';

const DEMO_ACCOUNTS = ['handler', 'admin', 'staff', 'judge', 'officer', 'everyone'];

/** Signs in to a demo account with a real code, read from the local inbox. */
export function DemoSignIn(): ReactNode {
  const dispatch = useAppDispatch();
  const [requestCode] = useRequestCodeMutation();
  const [verifyCode] = useVerifyCodeMutation();
  const signIn = useAction(async (email: string) => {
    await requestCode({ codeRequest: { email } }).unwrap();
    const code = await readSignInCode(INBOX_URL, email);
    const { token } = await verifyCode({ codeVerification: { email, code } }).unwrap();
    await dispatch(startSession(token));
  });
  return (
    <Column gap="xs" align="center">
      <Text variant="eyebrow">Demo accounts</Text>
      <Row wrap justify="center" gap="xs">
        {DEMO_ACCOUNTS.map((account) => (
          <Chip key={account} label={account} onPress={() => signIn.run(`${account}@salto.example`)} />
        ))}
      </Row>
    </Column>
  );
}
