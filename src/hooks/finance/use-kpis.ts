import { usePeriod } from '@/hooks/finance/use-period';
import { useServerFigures } from '@/hooks/finance/use-server-figures';

export function useKpis() {
  const { unit, range } = usePeriod();
  const { value, load } = useServerFigures('kpis', { unit, day: range.from }, ['invoices']);
  return { report: value, load };
}
