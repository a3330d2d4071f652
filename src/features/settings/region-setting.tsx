import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';

import { setRegion } from '../../store/actions/device-settings';
import { useStore, useStoreState } from '../../store/store-context';
import { ListRow } from '../../ui/list';
import { RegionSheet } from '../crisis/region-sheet';
import { useCrisisRegion } from '../crisis/use-crisis-region';
import { useSaveHandler } from '../shared/use-save-handler';

export function RegionSetting(): ReactElement {
  const store = useStore();
  const region = useCrisisRegion(useStoreState().deviceSettings.regionCode);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const saveRegion = useSaveHandler((regionCode: string) => {
    setRegion(store, regionCode);
    setIsSheetOpen(false);
  });

  return (
    <>
      <ListRow
        icon={MapPin}
        label="Region"
        value={region.name}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <RegionSheet
          selectedCode={region.code}
          onSelect={saveRegion}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
