import type { YogaEvent } from '@unfurl/contract';

export interface EventDialogProps {
  event: YogaEvent;
  visible: boolean;
  onClose: () => void;
}
