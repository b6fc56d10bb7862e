import { isStaff } from '@anime/domain/accounts';
import Lock from 'lucide-react-native/icons/lock';
import { lazy, Suspense, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { navigate, useMe, type ScreenDefinition } from '../api';
import { SignInPrompt } from '../features/accounts';
import { SyncBanner } from '../features/list/components/sync-banner';
import { SanctionBanner } from '../features/moderation/components/sanction-banner';
import { Column, EmptyState, Screen, ScreenFrame, TabStrip } from '../ui';
import { TABS, type Tab } from './tabs';

function Hub({ tab, screen, children }: { tab: Tab; screen: ScreenDefinition; children: ReactNode }): ReactElement {
  const options = tab.screens.map(({ name, title }) => ({ value: name, label: title }));
  return (
    <Screen title={tab.label} width={tab.name === 'explore' ? 'wide' : 'reading'} scroll={false}>
      <TabStrip label={tab.label} options={options} value={screen.name} onChange={(name) => navigate(name)} />
      <Column fill>{children}</Column>
    </Screen>
  );
}

/** A screen's definition as a component: loaded on demand, behind its access rule, in its frame. */
export function hostScreen(screen: ScreenDefinition): ComponentType {
  const Content = lazy(async () => ({ default: await screen.load() }));
  const frame = {
    title: screen.title,
    isStacked: !screen.tab,
    banner: (
      <>
        <SyncBanner />
        <SanctionBanner />
      </>
    ),
  };
  const hub = TABS.find(({ name }) => name === screen.tab && (name === 'explore' || name === 'community'));
  const framed = (content: ReactNode): ReactNode => (hub ? content : <Screen>{content}</Screen>);

  return function ScreenHost() {
    const me = useMe();
    let content: ReactNode = (
      <Suspense fallback={framed(null)}>
        <Content />
      </Suspense>
    );
    if (screen.access && !me) content = framed(<SignInPrompt />);
    else if (screen.access === 'staff' && me && !isStaff(me.role))
      content = framed(<EmptyState icon={Lock} title="Esta área é só para a equipe" />);
    return (
      <ScreenFrame value={frame}>
        {hub ? (
          <Hub tab={hub} screen={screen}>
            {content}
          </Hub>
        ) : (
          content
        )}
      </ScreenFrame>
    );
  };
}
