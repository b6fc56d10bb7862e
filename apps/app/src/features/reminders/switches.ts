import { usePreferences } from '../../api';
import { askToRemind } from '../../platform/reminders';
import { showToast } from '../../ui';

/** The system's permission is asked for only here, when the member turns a kind on. */
export async function switchReminders(kind: 'remindsOfEpisodes' | 'remindsOfPolls', isOn: boolean): Promise<void> {
  const isRefused = isOn && !(await askToRemind());
  if (isRefused) showToast('Permita as notificações nos ajustes do aparelho.');
  usePreferences.setState({ [kind]: isOn && !isRefused });
}
