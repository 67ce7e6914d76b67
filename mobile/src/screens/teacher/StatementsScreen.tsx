import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { YearStatement } from '@/components/statement/YearStatement';
import { Chip } from '@/components/ui/Chip';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useYearSummaryQuery } from '@/hooks/money/useStatements';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { getBangkokWallTime } from '@/utils/dates';

export function StatementsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatYear } = useFormatters();
  const currentYear = getBangkokWallTime(useNow()).year();
  const [selectedYear, setSelectedYear] = useState(currentYear);
  const firstYear = useYearSummaryQuery(currentYear).data?.firstYear ?? currentYear;
  const years = Array.from(
    { length: currentYear - firstYear + 1 },
    (_, index) => currentYear - index,
  );

  return (
    <Screen>
      <Header title={t('wallet.statement.title')} />
      {years.length > 1 && (
        <Row role="radiogroup" gap="sm" isWrapping style={styles.years}>
          {years.map((year) => (
            <Chip
              key={year}
              role="radio"
              label={formatYear(year)}
              isSelected={year === selectedYear}
              onPress={() => setSelectedYear(year)}
            />
          ))}
        </Row>
      )}
      <YearStatement key={selectedYear} year={selectedYear} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  years: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
