import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCurrencyName, searchCurrencies } from '@/lib/settings/currencies';
import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';

const SHEET_CONTENT_HEIGHT = 520;

interface CurrencyChoiceProps {
  value: string;
  onChange(currency: string): void;
}

function CurrencyList({ value, onChange }: CurrencyChoiceProps): ReactNode {
  const [query, setQuery] = useState('');
  const codes = searchCurrencies(query, value);
  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search by name or code" value={query} onChangeText={setQuery} />
      </View>
      {codes.map((code) => (
        <ListRow
          key={code}
          title={getCurrencyName(code)}
          value={code}
          role="radio"
          isChecked={code === value}
          onPress={() => onChange(code)}
        />
      ))}
      {codes.length === 0 && (
        <AppText color="textSecondary" style={styles.hint}>
          Not in the list? Type its three-letter code, such as PEN.
        </AppText>
      )}
    </>
  );
}

export function CurrencyRow({
  value,
  onChange,
  ...rowProps
}: CurrencyChoiceProps & { subtitle?: string; error?: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function chooseCurrency(currency: string): void {
    setIsOpen(false);
    onChange(currency);
  }

  return (
    <>
      <ListRow
        {...rowProps}
        icon="cash-outline"
        title="Currency"
        value={value}
        hasChoices
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Currency" contentHeight={SHEET_CONTENT_HEIGHT} onClose={() => setIsOpen(false)}>
          <CurrencyList value={value} onChange={chooseCurrency} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  hint: { padding: spacing.xl, textAlign: 'center' },
});
