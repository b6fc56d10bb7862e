import { useState, type ReactElement } from 'react';
import { useConfig } from '../../../api';
import { Screen, Section, TabStrip, Text } from '../../../ui';
import { DOCUMENTS } from '../strings';

const OPTIONS = Object.keys(DOCUMENTS).map((name) => ({ value: name, label: name }));

export function TermsScreen(): ReactElement {
  const [[shown, setShown], operator] = [useState('Termos de uso'), useConfig()?.operator];
  return (
    <Screen>
      <TabStrip bleeds label="Documentos" options={OPTIONS} value={shown} onChange={setShown} />
      {Object.entries(DOCUMENTS[shown] ?? {}).map(([title, text]) => (
        <Section key={title} title={title}>
          <Text>{text}</Text>
        </Section>
      ))}
      {operator && (
        <Section title="Contato">
          <Text selectable>
            {[operator.name, operator.contact].filter(Boolean).join(': ') ||
              'Quem opera este servidor ainda não informou um contato.'}
          </Text>
        </Section>
      )}
    </Screen>
  );
}
