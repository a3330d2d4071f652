import type { LucideIcon } from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import Expand from 'lucide-react-native/icons/expand';
import Eye from 'lucide-react-native/icons/eye';
import FastForward from 'lucide-react-native/icons/fast-forward';
import Footprints from 'lucide-react-native/icons/footprints';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';

import type { Skill } from '../../content/skills';

export const SKILL_ICONS: Record<Skill['icon'], LucideIcon> = {
  anchor: Anchor,
  expand: Expand,
  eye: Eye,
  'fast-forward': FastForward,
  footprints: Footprints,
  'hand-heart': HandHeart,
  'message-circle': MessageCircle,
  users: Users,
  waves: Waves,
  wind: Wind,
};
