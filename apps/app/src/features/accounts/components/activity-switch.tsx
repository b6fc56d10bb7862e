import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { api, updateMe, useMe } from '../../../api';
import { Section, showError, SwitchRow } from '../../../ui';
import { ACTIVITY_SWITCH } from '../strings';

export function ActivitySwitch(): ReactElement {
  const change = useMutation({
    mutationFn: (publicActivity: boolean) => api.updateMe({ body: { publicActivity } }),
    onSuccess: (me) => updateMe(me),
    onError: showError,
  });
  return (
    <Section title="Privacidade">
      <SwitchRow
        {...ACTIVITY_SWITCH}
        value={!!useMe()?.publicActivity}
        disabled={change.isPending}
        onChange={change.mutate}
      />
    </Section>
  );
}
