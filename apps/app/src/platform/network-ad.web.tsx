import type { ReactElement, ReactNode } from 'react';

/** The web loads no ad network. */
export function NetworkAd({ children }: { children: ReactNode }): ReactElement {
  return <>{children}</>;
}
