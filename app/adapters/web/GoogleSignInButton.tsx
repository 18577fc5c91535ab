import { useEffect, useEffectEvent, useRef } from 'react';
import type { SignInButtonProps } from '../../src/capabilities';

const GOOGLE_SCRIPT = 'https://accounts.google.com/gsi/client';

const loadScript = (src: string) =>
  new Promise((onload, onerror) =>
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror })),
  );

/** Google's script is loaded here and nowhere else. Closing its window calls nothing, so the screen simply stays. */
export function GoogleSignInButton({ getClientId, onOutcome }: SignInButtonProps) {
  const holder = useRef<HTMLDivElement>(null);
  const report = useEffectEvent(onOutcome);

  useEffect(() => {
    async function show() {
      const [clientId] = await Promise.all([getClientId(), 'google' in window || loadScript(GOOGLE_SCRIPT)]);
      if (!holder.current) return;
      google.accounts.id.initialize({
        client_id: clientId,
        callback: ({ credential }) => report({ type: 'token', idToken: credential }),
      });
      google.accounts.id.renderButton(holder.current, {
        type: 'standard',
        size: 'large',
        shape: 'pill',
        width: 280,
      });
    }
    show().catch(() => report({ type: 'failed', reason: 'network' }));
  }, [getClientId]);

  // Google's frame is light, and would get a white box around it inside a dark page.
  return <div ref={holder} style={{ alignSelf: 'center', minHeight: 44, colorScheme: 'light' }} />;
}
