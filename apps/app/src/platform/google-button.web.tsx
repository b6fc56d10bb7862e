import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

export interface GoogleButtonProps {
  clientId: string;
  onToken(idToken: string): void;
  onError(error: unknown): void;
}

/** The part of Google Identity Services that is used. */
declare const google: {
  accounts: {
    id: {
      initialize(options: { client_id: string; callback(reply: { credential: string }): void }): void;
      renderButton(parent: Element, options: object): void;
    };
  };
};

export function GoogleButton({ clientId, onToken, onError }: GoogleButtonProps): ReactElement {
  const holder = useRef<HTMLDivElement>(null);
  const receive = useEffectEvent(onToken);
  const fail = useEffectEvent(onError);
  useEffect(() => {
    const script = Object.assign(document.createElement('script'), { src: 'https://accounts.google.com/gsi/client' });
    script.onerror = (error) => fail(error);
    script.onload = () => {
      google.accounts.id.initialize({ client_id: clientId, callback: ({ credential }) => receive(credential) });
      if (holder.current)
        google.accounts.id.renderButton(holder.current, { locale: 'pt-BR', size: 'large', text: 'continue_with' });
    };
    document.head.append(script);
    return () => script.remove();
  }, [clientId]);
  return <div ref={holder} style={{ minHeight: 44 }} />;
}
