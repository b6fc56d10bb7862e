import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { navigate } from '../../../api';
import { useSession } from '../../../api/session-state';
import { Button, Card, EmptyState, gradient, Heading, Row, Text, useColors } from '../../../ui';

const EXPIRED = 'Sua sessão terminou. Entre de novo: o que ainda não foi enviado continua guardado neste aparelho.';
const INVITATION = 'Marque episódios mesmo sem internet, ganhe XP e suba na guilda.';

function useInvitation(): string {
  return useSession((session) => session.hasExpired) ? EXPIRED : INVITATION;
}

/** Stands in for a screen that needs an account. */
export function SignInPrompt(): ReactElement {
  const actions = [
    { label: 'Entrar', onPress: () => navigate('SignIn') },
    { label: 'Criar conta', onPress: () => navigate('SignUp') },
  ];
  return <EmptyState icon={UserRound} title="Entre na sua conta" message={useInvitation()} actions={actions} />;
}

export function Welcome(): ReactElement {
  const colors = useColors();
  return (
    <Card gap={12} style={[gradient([colors.accentSoft, colors.card], 120), { padding: 20 }]}>
      <Heading>Seus animes, em português</Heading>
      <Text tone="muted">{useInvitation()}</Text>
      <Row wrap>
        <Button label="Criar conta" onPress={() => navigate('SignUp')} />
        <Button kind="secondary" label="Explorar catálogo" onPress={() => navigate('Catalog')} />
      </Row>
    </Card>
  );
}
