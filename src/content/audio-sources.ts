import aKinderVoice from '../../assets/audio/a_kinder_voice.mp3';
import drivingTheBus from '../../assets/audio/driving_the_bus.mp3';
import leavesOnAStream from '../../assets/audio/leaves_on_a_stream.mp3';
import oneStepCloser from '../../assets/audio/one_step_closer.mp3';
import putDownTheRope from '../../assets/audio/put_down_the_rope.mp3';
import ridingTheWave from '../../assets/audio/riding_the_wave.mp3';
import roomForAFeeling from '../../assets/audio/room_for_a_feeling.mp3';
import settingTheDayDown from '../../assets/audio/setting_the_day_down.mp3';
import sittingWithSadness from '../../assets/audio/sitting_with_sadness.mp3';
import skyAndWeather from '../../assets/audio/sky_and_weather.mp3';
import softeningTension from '../../assets/audio/softening_tension.mp3';
import viewFromTheHill from '../../assets/audio/view_from_the_hill.mp3';

/** Maps an exercise's `audioFile` to the module ID of its bundled asset. */
export const audioSources: Record<string, number> = {
  'a_kinder_voice.mp3': aKinderVoice,
  'driving_the_bus.mp3': drivingTheBus,
  'leaves_on_a_stream.mp3': leavesOnAStream,
  'one_step_closer.mp3': oneStepCloser,
  'put_down_the_rope.mp3': putDownTheRope,
  'riding_the_wave.mp3': ridingTheWave,
  'room_for_a_feeling.mp3': roomForAFeeling,
  'setting_the_day_down.mp3': settingTheDayDown,
  'sitting_with_sadness.mp3': sittingWithSadness,
  'sky_and_weather.mp3': skyAndWeather,
  'softening_tension.mp3': softeningTension,
  'view_from_the_hill.mp3': viewFromTheHill,
};
