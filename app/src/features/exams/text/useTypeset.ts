import { NO_FORMULAS, papers, texIn, type Typeset } from '@online-classes/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { delay, isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useAccount } from '../../../core/context';

const TYPING_PAUSE_MS = 200;
const NOTHING: Typeset = { formulas: NO_FORMULAS, failures: [] };

/** Has the server draw the formulas of texts that staff are working on. */
export function useTypeset(texts: string[]) {
  const { call } = useAccount();
  const tex = texIn(texts);
  const [atFirst] = useState(tex);
  const pauseMs = isEqual(tex, atFirst) ? 0 : TYPING_PAUSE_MS;
  const { data = NOTHING, isLoading } = useQuery<Typeset>({
    queryKey: [papers.typeset.feature, papers.typeset.name, tex],
    // The next keystroke cancels the wait, so only a pause sends a request.
    queryFn: ({ signal }) => delay(pauseMs, { signal }).then(() => call(papers.typeset, { body: { tex } })),
    enabled: tex.length > 0,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return {
    isLoading,
    formulas: data.formulas,
    failures: data.failures.filter((failure) => tex.includes(failure.tex)),
  };
}
