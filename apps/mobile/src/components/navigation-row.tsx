import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon } from './icon.tsx';
import { MenuRow, type MenuRowProps } from './menu-row.tsx';

/** A MenuRow that opens a screen or a sheet. */
export function NavigationRow({ trailing, ...props }: MenuRowProps): ReactElement {
  return (
    <MenuRow {...props} trailing={trailing ?? <Icon icon={ChevronRight} color="textSecondary" />} />
  );
}
