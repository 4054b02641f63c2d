// Synthesizes each chime as a sum of decaying sine waves, and writes it as 16-bit mono PCM.

import { writeFileSync } from 'node:fs';

import type { ChimeName } from '../src/services/EffectPlayer';

interface Chime {
  readonly frequenciesHz: readonly number[];
  /** The time from the start of one note to the start of the next. */
  readonly noteIntervalMs: number;
  readonly durationMs: number;
  /** A fraction of full scale. */
  readonly peakAmplitude: number;
}

const OUTPUT_DIRECTORY = 'assets/sounds';
const SAMPLE_RATE_HZ = 24_000;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 0x7fff;
const WAV_HEADER_BYTES = 44;
const FADE_IN_MS = 5;
const FADE_OUT_MS = 120;

/** The modes of a marimba bar, plus an octave that makes the tone more like a bell. */
const partials = [
  { frequencyRatio: 1, gain: 1, decayMs: 170 },
  { frequencyRatio: 2, gain: 0.16, decayMs: 110 },
  { frequencyRatio: 4, gain: 0.12, decayMs: 35 },
];

// Notes of the C major chord, in Hz, so that overlapping chimes are consonant.
const C5 = 523.25;
const E5 = 659.26;
const G5 = 783.99;
const C6 = 1046.5;
const E6 = 1318.51;

const chimes: Record<ChimeName, Chime> = {
  success: {
    frequenciesHz: [C5, E5, G5, C6],
    noteIntervalMs: 70,
    durationMs: 700,
    peakAmplitude: 0.4,
  },
  glyphMatched: {
    frequenciesHz: [G5, C6],
    noteIntervalMs: 55,
    durationMs: 380,
    peakAmplitude: 0.25,
  },
  firstStar: { frequenciesHz: [C5, G5], noteIntervalMs: 30, durationMs: 520, peakAmplitude: 0.34 },
  secondStar: { frequenciesHz: [E5, C6], noteIntervalMs: 30, durationMs: 520, peakAmplitude: 0.36 },
  thirdStar: { frequenciesHz: [G5, E6], noteIntervalMs: 30, durationMs: 700, peakAmplitude: 0.38 },
  collectionComplete: {
    frequenciesHz: [C5, E5, G5, C6, G5, C6, E6],
    noteIntervalMs: 110,
    durationMs: 1400,
    peakAmplitude: 0.42,
  },
};

/** Returns a raised cosine that goes from 0 to 1 as `progress` does. A step would click. */
function getFadeGain(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;
}

function sampleNote(frequencyHz: number, elapsedMs: number): number {
  if (elapsedMs < 0) return 0;
  const phase = (2 * Math.PI * frequencyHz * elapsedMs) / 1000;
  let amplitude = 0;
  for (const { frequencyRatio, gain, decayMs } of partials) {
    amplitude += gain * Math.exp(-elapsedMs / decayMs) * Math.sin(phase * frequencyRatio);
  }
  return amplitude * getFadeGain(elapsedMs / FADE_IN_MS);
}

function sampleChime(chime: Chime, elapsedMs: number): number {
  let amplitude = 0;
  for (const [noteIndex, frequencyHz] of chime.frequenciesHz.entries()) {
    amplitude += sampleNote(frequencyHz, elapsedMs - noteIndex * chime.noteIntervalMs);
  }
  return amplitude * getFadeGain((chime.durationMs - elapsedMs) / FADE_OUT_MS);
}

function synthesizeChime(chime: Chime): number[] {
  const samplesPerMs = SAMPLE_RATE_HZ / 1000;
  const samples = Array.from({ length: chime.durationMs * samplesPerMs }, (_value, index) =>
    sampleChime(chime, index / samplesPerMs),
  );
  const peakAmplitude = samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * chime.peakAmplitude) / peakAmplitude);
}

function encodeWav(samples: readonly number[]): Buffer {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataByteCount);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4); // Size of the rest of the file
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // Format tag: PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28); // Bytes per second
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32); // Bytes per frame
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(dataByteCount, 40);
  for (const [index, sample] of samples.entries()) {
    const offset = WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE;
    wav.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), offset);
  }
  return wav;
}

for (const [name, chime] of Object.entries(chimes)) {
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.wav`, encodeWav(synthesizeChime(chime)));
}
console.log(`Wrote ${Object.keys(chimes).length} sounds to ${OUTPUT_DIRECTORY}.`);
