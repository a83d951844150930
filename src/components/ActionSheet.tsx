import type { ReactElement } from 'react';

import { RowCard } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  /** `false` entries are skipped, so that an action can be conditional. */
  actions: (SheetAction | false)[];
}

/** A menu, which closes when an action is chosen. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  function runAction(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <RowCard>
        {actions.map(
          action =>
            action && (
              <ListRow
                key={action.label}
                icon={action.icon}
                iconColor={action.isDestructive ? 'primaryText' : 'accent'}
                title={action.label}
                titleColor={action.isDestructive ? 'primaryText' : 'text'}
                subtitle={action.description}
                accessory={null}
                onPress={() => runAction(action)}
              />
            ),
        )}
      </RowCard>
    </Sheet>
  );
}
