import fs from 'node:fs';
import path from 'node:path';
import {SOUND_NAMES, type SoundName} from 'services/types';

interface Tone {
  frequencyHz: number;
  durationMs: number;
}

/** The Xcode project references the first directory; Android needs a copy. */
const OUTPUT_DIRECTORIES = [
  'src/assets/sounds',
  'android/app/src/main/res/raw',
];
const SAMPLE_RATE_HZ = 44100;
const BYTES_PER_SAMPLE = 2;
const PEAK_SAMPLE_VALUE = 0.9 * 0x7fff;
const ATTACK_MS = 4;

/**
 * Success rises and alert falls, so a referee can tell them apart without
 * looking. Both stay above 500 Hz, where a phone speaker is loud.
 */
const TONES_BY_SOUND_NAME: Record<SoundName, Tone[]> = {
  success: [
    {frequencyHz: 1047, durationMs: 80},
    {frequencyHz: 1568, durationMs: 200},
  ],
  alert: [
    {frequencyHz: 880, durationMs: 150},
    {frequencyHz: 740, durationMs: 150},
    {frequencyHz: 587, durationMs: 280},
  ],
};

function getSampleCount(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

/** Returns samples in [-1, 1] that start and end at 0, which avoids clicks. */
function synthesizeTone({frequencyHz, durationMs}: Tone): number[] {
  const sampleCount = getSampleCount(durationMs);
  return Array.from({length: sampleCount}, (_, index) => {
    const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ;
    const waveform = 0.8 * Math.sin(phase) + 0.2 * Math.sin(2 * phase);
    const attackGain = Math.min(1, index / getSampleCount(ATTACK_MS));
    const decayGain = 1 - (index / (sampleCount - 1)) ** 2;
    return waveform * attackGain * decayGain;
  });
}

/** Encodes `samples` as a mono 16-bit PCM WAV file. */
function encodeWav(samples: number[]): Buffer {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => {
    const value = Math.round(sample * PEAK_SAMPLE_VALUE);
    data.writeInt16LE(value, index * BYTES_PER_SAMPLE);
  });

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28); // Byte rate
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32); // Block alignment
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34); // Bit depth
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

for (const soundName of SOUND_NAMES) {
  const wav = encodeWav(TONES_BY_SOUND_NAME[soundName].flatMap(synthesizeTone));
  for (const outputDirectory of OUTPUT_DIRECTORIES) {
    const outputPath = path.join(outputDirectory, `${soundName}.wav`);
    fs.writeFileSync(outputPath, wav);
    console.log(`Wrote ${outputPath}`);
  }
}
