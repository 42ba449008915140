import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { Measure, SeriesPoint } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { useColors } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { languageTag } from '@/utils/locale';

import { formatMeasure } from './presentation';

const BAR_WIDTH = 26;
const MINIMUM_BAR_HEIGHT = 4;
const MAXIMUM_BAR_HEIGHT = 112;

const dateFormat = new Intl.DateTimeFormat(languageTag, { day: 'numeric', month: 'short' });

/** One labelled bar per interval, the latest highlighted. A screen reader reads each as a sentence. */
export function BarChart({
  measure,
  points,
}: {
  measure: Measure;
  points: SeriesPoint[];
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const maximumValue = Math.max(...points.map((point) => point.value ?? 0));
  return (
    <Card style={styles.chart}>
      {points.map(({ startDate, value }, index) => {
        const date = dateFormat.format(dayjs(startDate).toDate());
        const text = formatMeasure(measure, value);
        const height = Math.max(
          MINIMUM_BAR_HEIGHT,
          value ? (value / maximumValue) * MAXIMUM_BAR_HEIGHT : 0,
        );
        const barColor = index === points.length - 1 ? colors.primary : colors.primaryOutline;
        return (
          <View
            key={startDate}
            role="img"
            accessible
            aria-label={t('reports.chartPoint', {
              date,
              value: value === null ? t('reports.noData') : text,
            })}
            style={styles.column}
          >
            <View style={styles.bar}>
              <AppText variant="caption" tone="neutral" numberOfLines={1} adjustsFontSizeToFit>
                {text}
              </AppText>
              <Svg width={BAR_WIDTH} height={height}>
                <Rect
                  width={BAR_WIDTH}
                  height={height}
                  rx={Math.min(8, height / 2)}
                  fill={value === null ? colors.surfaceVariant : barColor}
                />
              </Svg>
            </View>
            <AppText variant="caption" tone="neutral" style={styles.date}>
              {date}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  column: { flex: 1, gap: 6 },
  bar: {
    height: MAXIMUM_BAR_HEIGHT + spacing.xxl,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  date: { textAlign: 'center' },
});
