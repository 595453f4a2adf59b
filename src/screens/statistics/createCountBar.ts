import type { Bar } from '../../components/charts/BarList';
import type { ColorName } from '../../theme/colors';
import type { DomainFilter, Segment } from '../../types/list';
import { formatCount, formatInteger } from '../../utils/formatNumber';

export const createCountBar = (
  { label, count, filter }: Segment,
  color: ColorName,
  openFilteredList: (filter: DomainFilter) => void,
): Bar => ({
  label,
  color,
  value: count,
  valueText: formatInteger(count),
  accessibilityValueText: formatCount(count, 'domain'),
  onPress: () => openFilteredList(filter),
});
