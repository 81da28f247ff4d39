import type { Formatters } from '../i18n/formatters';
import { useAppSelector } from '../store/hooks';
import { selectFormatters } from '../store/selectors';

export function useFormatters(): Formatters {
  return useAppSelector(selectFormatters);
}
