import { toInstant } from '@online-classes/contract';
import { type Context, createContext, use, useEffect, useEffectEvent, useReducer } from 'react';
import { useStore } from 'zustand';
import type { Device, SignedIn } from './device';

export const DeviceContext = createContext<Device | null>(null);
export const SignedInContext = createContext<SignedIn | null>(null);

export function useProvided<Value>(context: Context<Value | null>) {
  const value = use(context);
  if (value === null) throw new Error('This component is outside the provider that it needs');
  return value;
}

export const useDevice = () => useProvided(DeviceContext);
export const useCapabilities = () => useDevice().capabilities;
export const useOnline = () => useStore(useDevice().connection.online);
export const useAccount = () => useProvided(SignedInContext).account;
export const useUser = () => useProvided(SignedInContext).user;

/** Something worked out from the server's time. It is checked at the interval, and redraws only when it has changed. */
export function useFromClock<const Value extends string | number | boolean>(
  everyMs: number,
  derive: (now: number) => Value,
) {
  const { clock } = useDevice();
  const [, redraw] = useReducer((draws: number) => draws + 1, 0);
  const shown = derive(clock.now());
  const check = useEffectEvent(() => {
    if (derive(clock.now()) !== shown) redraw();
  });
  useEffect(() => {
    const timer = setInterval(() => check(), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return shown;
}

export const useNow = (everyMs: number) => useFromClock(everyMs, toInstant);
