import type { TuneStatus } from '@tune-tracker/core/api/user-tunes.ts';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Music from 'lucide-react-native/icons/music';
import Sprout from 'lucide-react-native/icons/sprout';

export const STATUS_ICONS: Record<TuneStatus, LucideIcon> = {
  want: Bookmark,
  learning: Sprout,
  known: Music,
};
