import Info from 'lucide-react-native/icons/info';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';

import type { CrisisContact } from '../../content/crisis-regions';
import { safetyFacts } from '../../content/safety-facts';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen/screen';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import type { CrisisSection } from '../shared/routes';
import { EmergencyCard, HelplineCard } from './contact-cards';
import { groupContacts } from './contact-groups';
import { CrisisShortcuts, GUIDE_SECTIONS } from './crisis-shortcuts';
import { EmergencyGuideCard } from './emergency-guide-card';
import { RegionButton } from './region-button';
import { RegionSheet } from './region-sheet';
import { useCrisisRegion } from './use-crisis-region';

interface CrisisViewProps {
  initialRegionCode?: string;
  onRegionChange?: (regionCode: string) => void;
  /** The guide that starts above the helplines. */
  initialSection?: CrisisSection;
  onOpenUrgeSkill?: () => void;
  safetyPlan?: ReactNode;
  links?: ReactNode;
}

function renderHelplines(contacts: CrisisContact[]): ReactElement[] {
  return contacts.map((contact) => (
    <HelplineCard key={`${contact.label} ${contact.number}`} contact={contact} />
  ));
}

/** The public crisis numbers and guides. It uses no store, so it works when storage does not. */
export function CrisisView({
  initialRegionCode,
  onRegionChange,
  initialSection,
  onOpenUrgeSkill,
  safetyPlan,
  links,
}: CrisisViewProps): ReactElement {
  const [regionCode, setRegionCode] = useState(initialRegionCode);
  const [leadingSection, setLeadingSection] = useState(initialSection);
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);
  const region = useCrisisRegion(regionCode);
  const { emergency, regionWide, byNation } = groupContacts(region);

  function selectRegion(code: string): void {
    setRegionCode(code);
    setIsChoosingRegion(false);
    onRegionChange?.(code);
  }

  return (
    <Screen
      scrollKey={region.code}
      actions={<RegionButton regionName={region.name} onPress={() => setIsChoosingRegion(true)} />}
    >
      <Text role="heading" variant="display">
        Get help now
      </Text>
      {emergency.map((contact) => (
        <EmergencyCard key={contact.number} contact={contact} />
      ))}
      <CrisisShortcuts
        expandedSection={leadingSection}
        onExpandedSectionChange={setLeadingSection}
        onOpenUrgeSkill={onOpenUrgeSkill}
      />
      {leadingSection && <EmergencyGuideCard guide={safetyFacts[leadingSection]} />}
      {safetyPlan}
      {renderHelplines(regionWide)}
      {region.note !== undefined && <Notice tint="info" icon={Info} message={region.note} />}
      {byNation.map(({ nation, contacts }) => (
        <Fragment key={nation}>
          <SectionHeader title={nation} />
          {renderHelplines(contacts)}
        </Fragment>
      ))}
      {GUIDE_SECTIONS.filter((section) => section !== leadingSection).map((section) => (
        <EmergencyGuideCard key={section} guide={safetyFacts[section]} />
      ))}
      {links}
      {isChoosingRegion && (
        // The numbers are directly below this sheet, so its help button closes it.
        <RegionSheet
          selectedCode={region.code}
          onSelect={selectRegion}
          onHelp={() => setIsChoosingRegion(false)}
          onClose={() => setIsChoosingRegion(false)}
        />
      )}
    </Screen>
  );
}
