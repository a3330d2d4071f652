import { getCrisisRegion, type CrisisRegion } from '../../content/crisis-regions';
import { useServices } from '../../services/services-context';

/** Returns the region of `chosenCode`, or the device's region if the user has not chosen one. */
export function useCrisisRegion(chosenCode: string | undefined): CrisisRegion {
  const { locale } = useServices();
  return getCrisisRegion(chosenCode ?? locale.getRegionCode());
}
