import { QueryClientProvider } from '@tanstack/react-query';
import { Suspense, useEffect, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '../api';
import { startConnectionWatching } from '../api/connection';
import { startSessionKeeping } from '../api/session';
import { useSession } from '../api/session-state';
import { useSocketKeeping } from '../api/socket';
import { DialogHost, keepTime, useIsDark } from '../ui';
import { ErrorBoundary } from './error-boundary';
import { Navigation } from './navigation';
import { MEMBER_SERVICES } from './sections';

startConnectionWatching();
startSessionKeeping();

export function App(): ReactElement {
  const isLoaded = useSession((session) => session.isLoaded);
  const memberId = useSession((session) => session.me?.id);
  useSocketKeeping();
  useEffect(() => keepTime(), []);
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
        <ErrorBoundary>
          {isLoaded && <Navigation />}
          <DialogHost />
          <Suspense key={memberId}>
            {memberId && MEMBER_SERVICES.map((Service, n) => <Service key={n} userId={memberId} />)}
          </Suspense>
        </ErrorBoundary>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
