import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { ListRenderItemInfo } from 'react-native';

import type { Resource } from '@/lib/model/types';
import { sizes } from '@/theme';

import { Chip } from '../common/Chip';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

const ALL_RESOURCES_LABEL = 'All resources';

interface ResourceFilterProps {
  resources: Resource[];
  /** Undefined shows the tasks of every resource. */
  selectedResource: Resource | undefined;
  onSelect(resourceId: string | null): void;
}

export function ResourceFilter({ resources, selectedResource, onSelect }: ResourceFilterProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const label = selectedResource?.name ?? ALL_RESOURCES_LABEL;

  function renderChoice(resource: Resource | undefined): ReactElement {
    return (
      <ListRow
        title={resource?.name ?? ALL_RESOURCES_LABEL}
        role="radio"
        isChecked={resource === selectedResource}
        onPress={() => {
          setIsOpen(false);
          onSelect(resource?.id ?? null);
        }}
      />
    );
  }

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`Filter by resource, ${label}`}
        trailingIcon="chevron-down"
        isSelected={selectedResource !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Show the tasks of"
          contentHeight={(resources.length + 1) * (sizes.row + 1)}
          hasOwnScroll
          onClose={() => setIsOpen(false)}
        >
          <BottomSheetFlatList
            data={resources}
            ListHeaderComponent={renderChoice(undefined)}
            renderItem={({ item }: ListRenderItemInfo<Resource>) => renderChoice(item)}
          />
        </Sheet>
      )}
    </>
  );
}
