import { type ReactNode, useDeferredValue } from 'react';

/** For what nobody is waiting to see. It is mounted once the rest of its screen has been drawn. */
export const Later = ({ children }: { children: ReactNode }) => useDeferredValue(true, false) && children;
