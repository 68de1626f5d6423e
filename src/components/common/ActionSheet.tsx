import { useRef, type ReactElement } from 'react';
import type { IconName } from '../../theme';
import { Stack } from './Layout';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  icon: IconName;
  label: string;
  destructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  visible: boolean;
  title: string;
  actions: readonly MenuAction[];
  onClose: () => void;
}

/** A menu. The chosen action runs after it has closed, so the action may present any view. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const chosenAction = useRef<(() => void) | null>(null);

  function runChosenAction(): void {
    chosenAction.current?.();
    chosenAction.current = null;
  }

  return (
    <Sheet {...sheetProps} onClosed={runChosenAction}>
      <Stack gap="none">
        {actions.map(action => (
          <ListRow
            key={action.label}
            {...action}
            trailing={null}
            onPress={() => {
              chosenAction.current = action.onPress;
              sheetProps.onClose();
            }}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
