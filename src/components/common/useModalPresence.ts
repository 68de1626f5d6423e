import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { ModalQueueContext, type ModalRequest } from './modalQueue';

/** Returns true from the modal's turn in its queue until `exitDurationMs` after `visible` ends. */
export function useModalPresence(
  visible: boolean,
  exitDurationMs: number,
  onClosed?: () => void,
): boolean {
  const queue = useContext(ModalQueueContext);
  const [isQueued, setIsQueued] = useState(false);
  const [isPresented, setIsPresented] = useState(false);
  const notifyClosed = useEffectEvent(() => onClosed?.());

  if (visible && !isQueued) setIsQueued(true);

  useEffect(() => {
    if (visible || !isQueued) return;
    const timer = setTimeout(() => setIsQueued(false), exitDurationMs);
    return () => clearTimeout(timer);
  }, [visible, isQueued, exitDurationMs]);

  useEffect(() => {
    if (!isQueued) return;
    let isCurrent = true;
    const request: ModalRequest = { present: () => setIsPresented(isCurrent) };
    Keyboard.dismiss();
    queue.enqueue(request);
    return () => {
      isCurrent = false;
      setIsPresented(false);
      queue.release(request, () => notifyClosed());
    };
  }, [isQueued, queue]);

  return isPresented;
}
