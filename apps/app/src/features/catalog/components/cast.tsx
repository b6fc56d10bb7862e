import type { Anime } from '@anime/domain/catalog';
import type { ReactElement } from 'react';
import { navigate } from '../../../api';
import { Avatar, Badge, Button, Column, Row, Text } from '../../../ui';

function Voice({ name, language }: { name: string | undefined; language: string }): ReactElement | null {
  return name ? (
    <Button
      kind="link"
      role="link"
      label={`${name} (${language})`}
      onPress={() => navigate('Titles', { voice: name })}
    />
  ) : null;
}

export function Cast({ anime }: { anime: Anime }): ReactElement {
  if (anime.cast.length === 0) return <Text tone="muted">Ainda não temos o elenco deste título.</Text>;
  return (
    <Column gap={4}>
      {anime.cast.map(({ character, voice, voicePt, villain }) => (
        <Row key={character} gap={12} align="flex-start">
          <Avatar name={character} size={44} />
          <Column fill>
            <Row>
              <Text bold>{character}</Text>
              {villain && <Badge label="Antagonista" />}
            </Row>
            <Row wrap style={{ columnGap: 16, rowGap: 0, marginTop: -8 }}>
              <Voice name={voice} language="japonês" />
              <Voice name={voicePt} language="português" />
            </Row>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
