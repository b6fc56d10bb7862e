/** Runs `work` in one tab at a time. Browsers offer locks only on HTTPS and localhost. */
export async function withTabLock<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  return isSecureContext ? navigator.locks.request(name, work) : work();
}
