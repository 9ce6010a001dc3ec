import { useEffect, useState } from 'react';

/** Code that is fetched when first needed. React.lazy() would hold it back for 300 ms once it had to wait at all. */
export function onDemand<Module>(fetchModule: () => Promise<Module>) {
  let loaded: Module | undefined;

  async function load(): Promise<Module> {
    loaded = await fetchModule();
    return loaded;
  }

  /** Neither, while it is on its way. */
  function useLoaded(): { module?: Module; error?: unknown } {
    const [outcome, setOutcome] = useState<{ module?: Module; error?: unknown }>({ module: loaded });
    useEffect(() => {
      if (!outcome.module)
        load().then(
          (module) => setOutcome({ module }),
          (error) => setOutcome({ error }),
        );
    }, [outcome.module]);
    return outcome;
  }

  /** A failure is left for whoever needs it. */
  const fetchAhead = () => load().catch(() => undefined);

  return { useLoaded, fetchAhead };
}
