import { useCollection } from '../../runtime';
import { selectTagUsages, type TagUsage } from './tagUsage';

export function useTagUsages(): TagUsage[] {
  return useCollection(selectTagUsages);
}
