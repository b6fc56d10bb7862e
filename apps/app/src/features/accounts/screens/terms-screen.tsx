import type { ReactElement } from 'react';
import { Screen, Section, Text } from '../../../ui';
import { TERMS } from '../strings';

export function TermsScreen(): ReactElement {
  return (
    <Screen>
      {TERMS.map(({ title, text }) => (
        <Section key={title} title={title}>
          <Text>{text}</Text>
        </Section>
      ))}
    </Screen>
  );
}
