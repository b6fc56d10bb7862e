import which from 'which';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'pt-BR',
  timezoneId: 'America/Sao_Paulo',
  colorScheme: 'dark',
  serviceWorkers: 'block',
} as const;

export function launchOptions() {
  const executablePath = process.env.CHROMIUM ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) throw new Error('Chromium is missing: put `chromium` on PATH, or set CHROMIUM to its path.');
  // No name resolves, so no page can reach anything but this machine.
  return { executablePath, args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1', '--disable-quic'] };
}
