import { createContext, useContext, useEffect, useRef } from 'react';

/** Scrolls the page to one of its views. */
export const RevealContext = createContext(undefined);

/** Gives the ref of a view that its page scrolls to whenever `trigger` takes a new, truthy value. */
export default function useReveal(trigger) {
  const reveal = useContext(RevealContext);
  const view = useRef();
  useEffect(() => {
    if (trigger) reveal?.(view.current);
  }, [trigger, reveal]);
  return view;
}
