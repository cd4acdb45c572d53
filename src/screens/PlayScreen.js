import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../components/Banner';
import Fretboard from '../components/fretboard/Fretboard';
import { useNeckView } from '../components/fretboard/useNeckView';
import LandscapeScreen from '../components/LandscapeScreen';
import ChordControls from '../components/play/ChordControls';
import NoteReadout from '../components/play/NoteReadout';
import PlayTopBar from '../components/play/PlayTopBar';
import ScaleControls from '../components/play/ScaleControls';
import SoloControls from '../components/play/SoloControls';
import { useChordMode } from '../components/play/useChordMode';
import { useScaleMode } from '../components/play/useScaleMode';
import ZoomControls from '../components/play/ZoomControls';
import Toolbar from '../components/Toolbar';
import {
  useInstrument,
  usePlaySetting,
  useSetup,
  useUpdatePlaySettings,
} from '../contexts/usePlaySettings';
import { useNoteNameStyle } from '../contexts/usePreferences';
import { createNoteNamer } from '../music/noteNames';
import { spellWithoutKey } from '../music/spelling';

export default function PlayScreen() {
  const { t } = useTranslation();
  const mode = usePlaySetting('mode');
  const leftHanded = usePlaySetting('leftHanded');
  const letRing = usePlaySetting('letRing');
  const instrument = useInstrument();
  const setup = useSetup();
  const updateSettings = useUpdatePlaySettings();
  const noteNameStyle = useNoteNameStyle();
  const viewStore = useNeckView(usePlaySetting('zoom'));
  const saveZoom = useCallback((zoom) => updateSettings({ zoom }), [updateSettings]);

  const soloDisplay = useMemo(
    () => ({
      namer: createNoteNamer(spellWithoutKey(setup.openNotes), noteNameStyle),
      markers: [],
      barres: [],
    }),
    [setup, noteNameStyle]
  );
  const scaleMode = useScaleMode({ mode, setup, noteNameStyle, viewStore });
  const chordMode = useChordMode({ mode, setup, noteNameStyle, viewStore });
  const display = { solo: soloDisplay, scales: scaleMode.display, chords: chordMode.display }[mode];

  return (
    <LandscapeScreen>
      <PlayTopBar />
      <Fretboard
        viewStore={viewStore}
        instrument={instrument}
        setup={setup}
        display={display}
        leftHanded={leftHanded}
        letRing={letRing || mode === 'chords'}
        onZoomChange={saveZoom}
      >
        {mode === 'chords' && chordMode.voicingCount === 0 && (
          <Banner message={t('play.noShape')} />
        )}
      </Fretboard>
      <Toolbar
        trailing={
          <>
            <NoteReadout namer={display.namer} />
            <ZoomControls viewStore={viewStore} />
          </>
        }
      >
        {mode === 'solo' && <SoloControls />}
        {mode === 'scales' && <ScaleControls scaleMode={scaleMode} viewStore={viewStore} />}
        {mode === 'chords' && <ChordControls chordMode={chordMode} />}
      </Toolbar>
    </LandscapeScreen>
  );
}
