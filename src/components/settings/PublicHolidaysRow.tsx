import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { toDayjs } from '@/lib/calendar/epoch-day';
import type { CalendarException } from '@/lib/model/types';
import { getSchedule } from '@/lib/schedule/calculate-schedule';
import type { HolidayRegion } from '@/lib/settings/public-holidays';
import { foldText } from '@/lib/text/fold-text';
import { useServices } from '@/services/services-context';
import { useProject } from '@/state/project-context';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { LoadingState } from '../common/LoadingState';
import { PagedRows } from '../common/PagedRows';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';

type HolidayLibrary = typeof import('@/lib/settings/public-holidays');

const SHEET_CONTENT_HEIGHT = 520;
const INITIAL_ROW_COUNT = 20;
const MAX_YEAR_COUNT = 10;

interface RegionListProps {
  years: number[];
  onAdd(holidays: CalendarException[]): void;
}

/** With no query, it lists the parts of the phone's own country, then the other countries. */
function searchRegions(regions: HolidayRegion[], query: string, languageTag: string): HolidayRegion[] {
  const foldedQuery = foldText(query.trim());
  if (foldedQuery !== '') return regions.filter(({ name }) => foldText(name).includes(foldedQuery));
  const isLocal = ({ countryCode }: HolidayRegion): boolean => languageTag.split('-').includes(countryCode);
  return [
    ...regions.filter(isLocal),
    ...regions.filter((region) => !isLocal(region) && region.stateCode === undefined),
  ];
}

function RegionList({ years, onAdd }: RegionListProps): ReactNode {
  const { languageTag } = useServices().locale;
  const [query, setQuery] = useState('');
  const [loaded, setLoaded] = useState<{ library: HolidayLibrary; regions: HolidayRegion[] } | null>(null);
  useEffect(() => {
    void import('@/lib/settings/public-holidays').then((library) =>
      setLoaded({ library, regions: library.listHolidayRegions() }),
    );
  }, []);
  if (loaded === null) return <LoadingState label="Loading countries" />;

  const regions = searchRegions(loaded.regions, query, languageTag);
  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search countries and regions" value={query} onChangeText={setQuery} />
      </View>
      <PagedRows
        items={regions}
        initialRowCount={INITIAL_ROW_COUNT}
        renderRow={(region) => (
          <ListRow
            key={`${region.countryCode} ${region.stateCode}`}
            title={region.name}
            onPress={() => onAdd(years.flatMap((year) => loaded.library.listPublicHolidays(region, year)))}
          />
        )}
      />
      <AppText variant="caption" color="textSecondary" style={styles.note}>
        {regions.length === 0
          ? 'No country or region has this name. Add its holidays by date instead.'
          : 'Holiday data: the date-holidays project, CC BY-SA 4.0'}
      </AppText>
    </>
  );
}

/** Adds a country's public holidays, from the project's first year to the year after its last. */
export function PublicHolidaysRow({ onAdd }: Pick<RegionListProps, 'onAdd'>): ReactNode {
  const { startDay, finishDay } = getSchedule(useProject());
  const [isOpen, setIsOpen] = useState(false);
  const firstYear = toDayjs(startDay).year();
  const yearCount = Math.min(MAX_YEAR_COUNT, toDayjs(finishDay).year() + 2 - firstYear);
  const years = Array.from({ length: yearCount }, (_value, index) => firstYear + index);

  function addHolidays(holidays: CalendarException[]): void {
    setIsOpen(false);
    onAdd(holidays);
  }

  return (
    <>
      <ListRow
        title="Add public holidays"
        titleColor="accent"
        icon="earth-outline"
        iconColor="accent"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Public holidays"
          subtitle={`For ${firstYear} to ${firstYear + yearCount - 1}`}
          contentHeight={SHEET_CONTENT_HEIGHT}
          onClose={() => setIsOpen(false)}
        >
          <RegionList years={years} onAdd={addHolidays} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  note: { padding: spacing.lg, textAlign: 'center' },
});
