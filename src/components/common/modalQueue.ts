import { createContext } from 'react';

/** iOS tears a dismissed modal down asynchronously, and rejects a presentation in the meantime. */
const NATIVE_DISMISSAL_MS = 100;

export interface ModalRequest {
  present: () => void;
}

/** iOS presents one modal per parent, so sibling modals take turns. Nested modals can stack. */
export class ModalQueue {
  private requests: ModalRequest[] = [];

  enqueue(request: ModalRequest): void {
    this.requests.push(request);
    if (this.requests.length === 1) request.present();
  }

  /** Call after hiding the modal. `onReleased` runs once another native view can be presented. */
  release(request: ModalRequest, onReleased: () => void): void {
    setTimeout(() => {
      const wasFirst = this.requests[0] === request;
      this.requests = this.requests.filter(other => other !== request);
      if (wasFirst) this.requests[0]?.present();
      onReleased();
    }, NATIVE_DISMISSAL_MS);
  }
}

export const ModalQueueContext = createContext(new ModalQueue());
