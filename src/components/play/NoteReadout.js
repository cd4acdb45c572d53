import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, typography } from '../../constants/theme';
import { useSound } from '../../contexts/SoundContext';
import CompactText from '../CompactText';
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
      <CompactText testID="note-readout" style={styles.pitch}>
        {pitch}
      </CompactText>
      {!pitch && <Icon name="musical-note" size={16} color={colors.teal} />}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    minWidth: 52,
    flexDirection: 'row',
    height: sizes.compactTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pitch: { ...typography.value, fontSize: 17 },
});
