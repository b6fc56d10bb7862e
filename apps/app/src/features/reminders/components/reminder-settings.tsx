import { QUIET_HOURS } from '@anime/domain/reminders';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { navigate, usePreferences } from '../../../api';
import { canRemind } from '../../../platform/reminders';
import { Column, ListRow, Section, SwitchRow } from '../../../ui';
import { switchReminders } from '../switches';

export function ReminderSettings(): ReactElement {
  const { remindsOfEpisodes, remindsOfPolls } = usePreferences();
  return (
    <Section title="Lembretes">
      <Column>
        {canRemind && (
          <>
            <SwitchRow
              label="Novos episódios"
              detail={`Das ${QUIET_HOURS.from}h às ${QUIET_HOURS.to}h, o aviso espera a manhã.`}
              value={remindsOfEpisodes}
              onChange={(isOn) => switchReminders('remindsOfEpisodes', isOn)}
            />
            <SwitchRow
              label="Enquete da semana"
              value={remindsOfPolls}
              onChange={(isOn) => switchReminders('remindsOfPolls', isOn)}
            />
          </>
        )}
        <ListRow icon={Calendar} label="Episódios no seu calendário" onPress={() => navigate('Calendar')} />
      </Column>
    </Section>
  );
}
