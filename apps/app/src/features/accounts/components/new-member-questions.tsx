import type { NewMember } from '@anime/contract';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { navigate } from '../../../api';
import { Button, CheckboxRow, Column, Notice, RadioGroup, SwitchRow, Text } from '../../../ui';
import { ACTIVITY_SWITCH } from '../strings';

const AGE_QUESTION = 'Qual é a sua idade?';
const AGES = [
  { value: true, label: 'Tenho 18 anos ou mais' },
  { value: false, label: 'Tenho menos de 18 anos' },
];

/** Age, activity and terms: what every new account answers, however it signs in. */
export function NewMemberQuestions({ control }: { control: Control<NewMember> }): ReactElement {
  const adult = useController({ control, name: 'adult' });
  const activity = useController({ control, name: 'publicActivity' });
  const terms = useController({ control, name: 'acceptTerms' });
  return (
    <Column gap={4}>
      <Text variant="small" bold>
        {AGE_QUESTION}
      </Text>
      <RadioGroup label={AGE_QUESTION} options={AGES} value={adult.field.value} onChange={adult.field.onChange} />
      {adult.fieldState.error?.message ? <Notice tone="danger" message={adult.fieldState.error.message} /> : null}
      <SwitchRow
        {...ACTIVITY_SWITCH}
        value={activity.field.value ?? adult.field.value === true}
        onChange={activity.field.onChange}
      />
      <CheckboxRow
        label="Li e aceito os termos de uso"
        value={terms.field.value === true}
        onChange={terms.field.onChange}
      />
      {terms.fieldState.error?.message ? <Notice tone="danger" message={terms.fieldState.error.message} /> : null}
      <Button kind="link" label="Ler os termos de uso" onPress={() => navigate('Terms')} />
    </Column>
  );
}
