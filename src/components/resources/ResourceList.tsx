import { describeResource } from '@/lib/analysis/resource-text';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCosts } from '@/lib/analysis/cost';
import { getOverloads } from '@/lib/analysis/resource-load';
import type { Resource } from '@/lib/model/types';
import { formatCount } from '@/lib/text/quantities';
import { useDisplayFormat, useToday } from '@/state/hooks';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { RESOURCE_TYPE_ICONS } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { useIsLargeText } from '../common/window-hooks';
import { VirtualList } from '../common/VirtualList';
import { openNewResource, openProjectScreen } from '../navigation/routes';
import { useResourceSearch } from './use-resource-search';

const MIN_SEARCHABLE_COUNT = 10;

function ResourceRow({ resource, isOverloaded }: { resource: Resource; isOverloaded: boolean }): ReactNode {
  const project = useProject();
  const format = useDisplayFormat();
  const description = describeResource(resource, project.currency, format);
  const cost = getCosts(project).resourceCosts.get(resource.id) ?? 0;
  const costText = cost === 0 ? null : format.formatMoney(cost, project.currency);
  const facts = [description, costText, isOverloaded && 'overloaded'].filter(Boolean);
  const totals = (
    <View style={styles.totals}>
      {costText !== null && (
        <AppText color="textSecondary" hasTabularDigits>
          {costText}
        </AppText>
      )}
      {isOverloaded && <Badge label="Overloaded" tone="red" icon="alert-circle" />}
    </View>
  );
  // With large text no column fits beside the name.
  const isLargeText = useIsLargeText();
  const isAlerting = isLargeText && isOverloaded;
  return (
    <ListRow
      title={resource.name}
      subtitle={isLargeText ? facts.join(' · ') : description}
      icon={isAlerting ? 'alert-circle' : RESOURCE_TYPE_ICONS[resource.type]}
      iconColor={isAlerting ? 'red' : undefined}
      accessory={!isLargeText && totals}
      accessibilityLabel={[resource.name, ...facts].join(', ')}
      onPress={() => openProjectScreen(project.id, `resource/${resource.id}`)}
    />
  );
}

export function ResourceList(): ReactNode {
  const project = useProject();
  const format = useDisplayFormat();
  const { searchText, setSearchText, matches } = useResourceSearch(project.resources);
  const today = useToday();
  const overloadedIds = useMemo(
    () => new Set(getOverloads(project, today).map(({ resource }) => resource.id)),
    [project, today],
  );
  const addResource = (): void => openNewResource(project.id);

  if (project.resources.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title="No resources yet"
        message="Add people, equipment and materials to see what the plan costs and who is overbooked."
      >
        <Button label="Add resource" icon="add" onPress={addResource} />
      </EmptyState>
    );
  }

  const renderRow = ({ item }: { item: Resource }): ReactElement => (
    <ResourceRow resource={item} isOverloaded={overloadedIds.has(item.id)} />
  );
  const { projectCost } = getCosts(project);
  const header = (
    <>
      <View style={styles.header}>
        <Card accessible style={styles.summary}>
          <View style={styles.figure}>
            <AppText variant="caption" color="textSecondary">
              {projectCost === 0 ? 'No rates or prices yet' : 'Project cost'}
            </AppText>
            <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit isCompact>
              {projectCost === 0
                ? formatCount(project.resources.length, 'resource')
                : format.formatMoney(projectCost, project.currency)}
            </AppText>
          </View>
          {overloadedIds.size > 0 ? (
            <Badge label={`${format.formatNumber(overloadedIds.size)} overloaded`} tone="red" icon="alert-circle" />
          ) : (
            <Badge label="No overloads" tone="green" icon="checkmark-circle" />
          )}
        </Card>
        {(project.resources.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
          <SearchField label="Search resources" value={searchText} onChangeText={setSearchText} />
        )}
      </View>
      <ListRow title="Add resource" titleColor="accent" icon="add" onPress={addResource} />
    </>
  );
  return (
    <VirtualList
      data={matches}
      renderItem={renderRow}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      ListEmptyComponent={<ListRow title={`No resource matches “${searchText.trim()}”`} titleColor="textSecondary" />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  figure: { maxWidth: '100%' },
  totals: { alignItems: 'flex-end', gap: 2 },
});
