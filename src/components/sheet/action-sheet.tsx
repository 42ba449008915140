import type { ReactElement } from 'react';

import { Column } from '../layout';
import { MenuRow, type MenuRowProps } from '../rows';
import { Sheet } from './sheet';

type Props = { title: string; subtitle?: string; actions: MenuRowProps[]; onClose: () => void };

/** A menu. Choosing an action closes it first, so the action may open another sheet. */
export function ActionSheet({ actions, ...sheetProps }: Props): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Column>
        {actions.map((action) => (
          <MenuRow
            key={action.label}
            {...action}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
