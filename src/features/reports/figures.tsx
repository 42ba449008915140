import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Figure } from '@/api/schema';
import { FigureTile } from '@/components/figure-tile';
import { Row } from '@/components/layout';

import { formatMeasure, MEASURE_TONES } from './presentation';

export function Figures({ figures }: { figures: Figure[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      {figures.map(({ measure, value }) => (
        <FigureTile
          key={measure}
          value={formatMeasure(measure, value)}
          label={t(`reports.measures.${measure}`)}
          tone={MEASURE_TONES[measure]}
        />
      ))}
    </Row>
  );
}
