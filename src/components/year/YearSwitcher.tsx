import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useListActiveYearsQuery } from '../../store/api/year';
import { MAX_DENSE_FONT_SCALE, spacing } from '../../theme';
import { Chip } from '../common/Chip';
import { OptionSheet } from '../common/OptionSheet';

interface YearSwitcherProps {
  year: number;
  currentYear: number;
  onChange: (year: number) => void;
}

export function YearSwitcher({ year, currentYear, onChange }: YearSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data: activeYears = [] } = useListActiveYearsQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const years = [...new Set([...activeYears, currentYear])].sort((first, second) => second - first);
  const formatYear = (value: number): string => formatDate(`${value}-01-01`, 'year');

  return (
    <>
      <Chip
        text={formatYear(year)}
        label={`${t('year.chooseYear')}, ${formatYear(year)}`}
        endIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        style={styles.chip}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('year.chooseYear')}
          options={years.map((value) => ({ value, label: formatYear(value) }))}
          value={year}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { paddingStart: spacing.sm },
});
