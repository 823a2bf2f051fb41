import { useTranslation } from 'react-i18next';

import type { LineDiagram } from '@/services/lines/lineDiagram';

/** Returns a function that names a line's termini, or says that the line is circular. */
export function useDescribeLineExtent(): (diagram: LineDiagram) => string {
  const { t } = useTranslation();
  return ({ line, stops }) =>
    line.isCircular
      ? t('search.line.circular')
      : stops
          .filter((stop) => stop.railPosition !== 'middle')
          .map((stop) => stop.station.name)
          .join(' – ');
}
