interface Frame {
  filename?: string;
  function?: string;
  lineno?: number;
  colno?: number;
}

interface Report {
  event_id?: string;
  timestamp?: number;
  platform?: string;
  release?: string;
  exception?: { values?: { type?: string; stacktrace?: { frames?: Frame[] } }[] };
}

/**
 * Keeps of an error report only the kind of error and where in the code it arose. Messages go too, since they can
 * quote what a member typed, and so do page addresses, which can hold a mailed secret.
 */
export function scrubReport<Event extends Report>({ event_id, timestamp, platform, release, exception }: Event): Event {
  const toFrame = ({ filename, function: name, lineno, colno }: Frame): Frame => ({
    filename: /[\w.-]+\.(?:[cm]?[jt]sx?|bundle|jsbundle)$/.exec(filename ?? '')?.[0],
    function: name,
    lineno,
    colno,
  });
  const values = exception?.values?.map(({ type, stacktrace }) => ({
    type,
    stacktrace: { frames: stacktrace?.frames?.map(toFrame) },
  }));
  return { event_id, timestamp, platform, release, exception: { values } } as Event;
}
