import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button';
import { Row } from './layout';

const SCORES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const styles = StyleSheet.create({ score: { flexBasis: '17%', flexGrow: 1, paddingHorizontal: 0 } });

export function ScorePicker({
  value,
  onChange,
}: {
  value: number | null;
  onChange(score: number): void;
}): ReactElement {
  return (
    <Row wrap role="radiogroup" aria-label="Nota de 1 a 10">
      {SCORES.map((score) => (
        <Button
          key={score}
          role="radio"
          aria-checked={score === value}
          kind={score === value ? 'primary' : 'secondary'}
          label={String(score)}
          onPress={() => onChange(score)}
          style={styles.score}
        />
      ))}
    </Row>
  );
}
