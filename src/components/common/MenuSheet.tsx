import type { ReactNode } from 'react';

import { sizes } from '@/theme';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  subtitle?: string;
  icon?: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Makes the item one of a set of choices. */
  isChecked?: boolean;
  /** Keeps the sheet open, for `onPress` to replace its items. */
  isSubmenu?: boolean;
  onPress(): void;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  items: MenuItem[];
  onClose(): void;
}

const SUBTITLE_HEIGHT = 9;

/** A sheet of actions or choices that closes when one is pressed. */
export function MenuSheet({ title, subtitle, items, onClose }: MenuSheetProps): ReactNode {
  const contentHeight = items.reduce((total, item) => total + sizes.row + 1 + (item.subtitle ? SUBTITLE_HEIGHT : 0), 0);
  return (
    <Sheet title={title} subtitle={subtitle} contentHeight={contentHeight} onClose={onClose}>
      {items.map((item, index) => (
        <ListRow
          key={index}
          title={item.label}
          subtitle={item.subtitle}
          icon={item.icon}
          titleColor={item.isDestructive ? 'red' : undefined}
          role={item.isChecked === undefined ? 'button' : 'radio'}
          hasChevron={item.isSubmenu}
          isChecked={item.isChecked}
          isDisabled={item.isDisabled}
          accessibilityLabel={item.label}
          accessibilityHint={item.subtitle}
          onPress={() => {
            if (!item.isSubmenu) onClose();
            item.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
