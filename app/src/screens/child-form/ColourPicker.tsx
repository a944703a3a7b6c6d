import { CHILD_COLOURS } from '@bank/domain/family/childColours';
import { mdiCheckBold } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { FieldFrame } from '../../ui/FieldFrame';
import { Icon } from '../../ui/Icon';
import { getSymbolColourOn } from '../../ui/theme/colour';
import { smallLeafShape, spacing } from '../../ui/theme/tokens';
import { useRadioGroup } from '../../ui/useRadioGroup';

const HEX_VALUES = CHILD_COLOURS.map(({ hex }) => hex);

export function ColourPicker({
  value,
  onChange,
}: {
  value: string;
  onChange: (colour: string) => void;
}) {
  const selected = CHILD_COLOURS.find(({ hex }) => hex === value.toLowerCase());
  const getRadioProps = useRadioGroup(HEX_VALUES, selected?.hex, onChange);
  return (
    <FieldFrame label="Colour" hint={selected?.name}>
      <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
        {CHILD_COLOURS.map((colour) => (
          <TouchableRipple
            key={colour.hex}
            borderless
            {...getRadioProps(colour.hex)}
            aria-label={colour.name}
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
