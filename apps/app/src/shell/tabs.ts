import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ScreenDefinition } from '../api';
import type { TabName } from '../api/navigation';
import type { Glyph } from '../ui';
import { SCREENS } from './screens';

export interface Tab {
  name: TabName;
  label: string;
  icon: Glyph;
  screens: ScreenDefinition[];
}

const ALL_TABS: Omit<Tab, 'screens'>[] = [
  { name: 'home', label: 'Início', icon: House },
  { name: 'explore', label: 'Explorar', icon: Search },
  { name: 'list', label: 'Minha lista', icon: ListChecks },
  { name: 'community', label: 'Comunidade', icon: MessagesSquare },
  { name: 'profile', label: 'Perfil', icon: UserRound },
];

export const TABS: Tab[] = ALL_TABS.map((tab) => ({
  ...tab,
  screens: SCREENS.filter((screen) => screen.tab === tab.name).sort((a, b) => (a.order ?? 0) - (b.order ?? 0)),
})).filter(({ screens }) => screens.length > 0);
