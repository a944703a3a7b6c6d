import { CHILD_COLOURS } from '@bank/domain/family/childColours';
import { mdiCheckBold } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { FieldFrame } from '../../ui/FieldFrame';
import { Icon } from '../../ui/Icon';
import { getSymbolColourOn } from '../../ui/theme/colour';
import { smallLeafShape, spacing } from '../../ui/theme/tokens';

export function ColourPicker({
  value,
  onChange,
}: {
  value: string;
  onChange: (colour: string) => void;
}) {
  const selected = CHILD_COLOURS.find(({ hex }) => hex === value.toLowerCase());
  return (
    <FieldFrame label="Colour" hint={selected?.name}>
      <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
        {CHILD_COLOURS.map((colour) => (
          <TouchableRipple
            key={colour.hex}
            borderless
            role="radio"
            aria-label={colour.name}
            aria-checked={colour === selected}
            onPress={() => onChange(colour.hex)}
            style={[styles.swatch, { backgroundColor: colour.hex }]}
          >
            <>
              {colour === selected && (
                <Icon path={mdiCheckBold} color={getSymbolColourOn(colour.hex)} />
              )}
            </>
          </TouchableRipple>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // This basis fits four swatches in a row at any width.
  swatch: {
    ...smallLeafShape,
    flexBasis: '20%',
    flexGrow: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
