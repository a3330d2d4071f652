import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bell from 'lucide-react-native/icons/bell';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import Palette from 'lucide-react-native/icons/palette';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { questionnaires } from '../../content/questionnaires';
import { REMINDER_TEXT } from '../../store/actions/reminder';
import type { Fact } from './fact-list';

/** These restate the Privacy table of docs/data-format.md. Change both together. */
export const PRIVACY_FACTS: Fact[] = [
  {
    icon: ShieldCheck,
    title: 'Encrypted on this phone',
    text: 'Your records are stored on this phone, scrambled with a key that only this phone holds.',
  },
  {
    icon: WifiOff,
    title: 'Nothing is sent',
    text: 'The app makes no network requests. It has no account and no analytics, so nobody tracks how you use it.',
  },
  {
    icon: Share,
    title: 'You choose what leaves',
    text: 'Only an export or a report that you share leaves the app. Those files are not encrypted. Calls and texts use your phone’s own apps, and show in their history.',
  },
  {
    icon: Bell,
    title: 'Reminders give nothing away',
    text: `Your lock screen shows only “${REMINDER_TEXT.title}” and “${REMINDER_TEXT.body}”.`,
  },
  {
    icon: Lock,
    title: 'You can lock the app',
    text: 'The lock uses your phone’s face check, fingerprint or passcode, so anyone who can unlock your phone can open it. It hides the app in your recent apps. On Android it also blocks screenshots.',
  },
  {
    icon: Smartphone,
    title: 'Moving to a new phone',
    text: 'Export your data, then restore it on the new phone. Android backups leave your records out. An iPhone backup holds an encrypted copy that another phone can’t open.',
  },
  {
    icon: Trash,
    title: 'Delete it at any time',
    text: 'Deleting removes your records, drafts and reminders, and replaces the key. It can’t reach files that you have shared.',
  },
];

export const CARE_FACTS: Fact[] = [
  {
    icon: LifeBuoy,
    title: 'Not an emergency service',
    text: 'Nobody sees what you enter, and nobody will get in touch. If you need someone now, tap Get help.',
  },
  {
    icon: Stethoscope,
    title: 'Not a substitute for care',
    text: 'The app can’t diagnose or treat you. Use it alongside your doctor, worker or group. Recovery on prescribed medication counts.',
  },
  {
    icon: AudioLines,
    title: 'The voice is synthetic',
    text: 'The exercises are read by a computer voice, not a person. You can read each one as text instead.',
  },
];

export const CREDITS: Fact[] = [
  ...questionnaires.map(({ title, attribution, citation }) => ({
    icon: ClipboardList,
    title,
    text: `${attribution}\n${citation}`,
  })),
  {
    icon: Palette,
    title: 'Type and icons',
    text: 'Fraunces and Figtree, under the SIL Open Font License. Lucide icons, under the ISC License.',
  },
];
