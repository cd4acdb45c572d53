import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, CONTAINED_LAYOUT, sizes, typography } from '../../constants/theme';
import { useSound } from '../../contexts/SoundContext';
import Icon from '../Icon';

/** The last note played, with its octave. */
export default function NoteReadout({ namer }) {
  const { t } = useTranslation();
  const { guitar } = useSound();
  const [midi, setMidi] = useState(null);
  const pitch = midi === null ? null : namer.getPitch(midi);

  useEffect(() => guitar.on('note', (note) => setMidi(note.midi)), [guitar]);

  return (
    <View
      accessible
      role="group"
      aria-label={pitch ? t('play.lastNote', { pitch }) : t('play.noNoteYet')}
      style={styles.readout}
    >
      <View style={styles.content}>
        {!pitch && <Icon name="musical-note" size={16} color={colors.teal} />}
        <Text testID="note-readout" allowFontScaling={false} style={styles.pitch}>
          {pitch}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { width: 52, height: sizes.compactTarget },
  content: {
    ...CONTAINED_LAYOUT,
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  pitch: { ...typography.value, fontSize: 17 },
});
