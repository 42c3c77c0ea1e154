import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/icon.tsx';
import { Text } from '../../components/text.tsx';
import { createThemedStyles, useTheme } from '../../theme/theme-context.tsx';
import { RADIUS, SPACING, TOUCH_TARGET, type ColorName } from '../../theme/tokens.ts';
import type { MapPin } from './map-adapter.ts';

/** Fixed, because Apple Maps positions a marker by an offset in points from its centre. */
export const PIN_HEIGHT = TOUCH_TARGET.minimum;
export const VENUE_PIN_HEIGHT = TOUCH_TARGET.large;

const STEM_HEIGHT = 7;
const TIP_SIZE = 7;
const COUNT_SIZE = 18;
const DOT_SIZE = 16;
const USER_DOT_SIZE = 18;
/** The blue that both platforms use for the user's position. */
const USER_DOT_COLOR = '#1A73E8';

function getPinColors(pin: MapPin): Record<'outline' | 'fill' | 'text', ColorName> {
  const outline = pin.isHighlighted ? 'highlight' : 'accent';
  if (pin.isSelected) return { outline, fill: outline, text: 'surface' };
  return { outline, fill: pin.isHighlighted ? 'highlightMuted' : 'surface', text: outline };
}

function PinStem({ color }: { color: string }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.stem, { backgroundColor: color }]} />
      <View style={[styles.tip, { backgroundColor: color }]} />
    </>
  );
}

// Android sizes a marker's bitmap from its first native child, so each root is not collapsable.

export function LabelPin({ pin }: { pin: MapPin }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { outline, fill, text } = getPinColors(pin);
  const { label, count = 1 } = pin;
  return (
    <View collapsable={false} style={styles.labelPin}>
      <View style={[styles.label, { backgroundColor: colors[fill], borderColor: colors[outline] }]}>
        {count > 1 && (
          <View style={[styles.count, { backgroundColor: colors[text] }]}>
            <Text variant="badge" color={fill} allowFontScaling={false}>
              {count}
            </Text>
          </View>
        )}
        <Text variant="captionStrong" color={text} numberOfLines={1} allowFontScaling={false}>
          {label}
        </Text>
      </View>
      <PinStem color={colors[outline]} />
    </View>
  );
}

export function DotPin({ pin }: { pin: MapPin }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View collapsable={false} style={styles.dotPin}>
      <View style={[styles.dot, { backgroundColor: colors[getPinColors(pin).outline] }]} />
    </View>
  );
}

export function VenuePin(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View collapsable={false} style={styles.venuePin}>
      <View style={styles.venueHead}>
        <Icon icon={Music} color="onAccent" />
      </View>
      <PinStem color={colors.accent} />
    </View>
  );
}

export function UserDot(): ReactElement {
  return <View collapsable={false} style={useStyles().userDot} />;
}

const useStyles = createThemedStyles((colors) => ({
  labelPin: { height: PIN_HEIGHT, alignItems: 'center' },
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
  count: {
    minWidth: COUNT_SIZE,
    height: COUNT_SIZE,
    marginLeft: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  dotPin: { padding: SPACING.sm },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADIUS.pill,
  },
  stem: { width: 2, height: STEM_HEIGHT },
  tip: { width: TIP_SIZE, height: TIP_SIZE, borderRadius: RADIUS.pill },
  venuePin: { height: VENUE_PIN_HEIGHT, width: TOUCH_TARGET.minimum, alignItems: 'center' },
  venueHead: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  userDot: {
    width: USER_DOT_SIZE,
    height: USER_DOT_SIZE,
    borderWidth: 3,
    borderColor: 'white',
    borderRadius: RADIUS.pill,
    backgroundColor: USER_DOT_COLOR,
  },
}));
