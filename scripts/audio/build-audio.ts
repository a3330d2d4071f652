import { runMain } from './commands';
import { getAudioPath, readScripts, writeTiming } from './exercise-files';
import { measureDurationSec } from './measure-audio';
import { mixAudio } from './mix-audio';
import { synthesizeVoice } from './synthesize-voice';

runMain((temporaryDirectory) => {
  for (const script of readScripts(process.argv.slice(2))) {
    const audioPath = getAudioPath(script);
    if (script.narration === 'human') {
      console.log(`${audioPath}: skipped, because narration is "human"`);
      continue;
    }
    const voice = synthesizeVoice(script, temporaryDirectory);
    mixAudio(voice, script.group, audioPath);
    const durationSec = Math.round(measureDurationSec(audioPath));
    writeTiming(script.id, { durationSec, captions: voice.captions });
    console.log(`${audioPath}: ${durationSec} s, ${voice.captions.length} captions`);
  }
});
