import type { LocalDateTime } from '../../src/domain/localDate';
import { createCafeDataSet } from './cafeDataSet';
import type { DataSet } from './dataSet';
import { createExtremeDataSet } from './extremeDataSet';
import { createLargeDataSet, type LargeDataSetOptions } from './largeDataSet';

export type DataSetSpec = 'sample' | 'extreme' | LargeDataSetOptions;

export function createDataSet(spec: DataSetSpec, now: LocalDateTime): DataSet {
  switch (spec) {
    case 'sample':
      return createCafeDataSet(now);
    case 'extreme':
      return createExtremeDataSet(now);
    default:
      return createLargeDataSet(spec, now);
  }
}
