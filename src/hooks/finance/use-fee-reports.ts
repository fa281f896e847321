import { useServerFigures } from '@/hooks/finance/use-server-figures';

export function useFeeReports(projectIds: string[]) {
  const { value, load } = useServerFigures('feeReports', { projectIds }, [
    'invoices',
    'projects',
    'fees',
    'billing',
  ]);
  return { reports: value ?? [], load };
}
