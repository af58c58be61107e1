// Synthesizes assets/sounds. A note's decay wraps around to the start of its buffer, so each alarm loops without a click.
const fs = require("node:fs");
const path = require("node:path");
const { WaveFile } = require("wavefile");

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/sounds");
const SAMPLE_RATE = 22050;
const NOTE_LENGTH_SEC = 2.6;

/** A partial is [frequency ratio, amplitude, decay rate per second]. */
const TIMBRES = {
  glass: {
    attackSec: 0.004,
    partials: [
      [1, 1, 2.4],
      [2, 0.35, 3.6],
      [3, 0.14, 5.5],
      [5.4, 0.05, 12],
    ],
  },
  keys: {
    attackSec: 0.03,
    partials: [
      [1, 1, 1.5],
      [1.004, 0.3, 1.5],
      [2, 0.45, 2],
      [3, 0.2, 3],
      [4, 0.08, 4],
    ],
  },
  wood: {
    attackSec: 0.002,
    partials: [
      [1, 1, 6],
      [4, 0.35, 18],
      [9.2, 0.08, 40],
    ],
  },
  bell: {
    attackSec: 0.003,
    partials: [
      [0.5, 0.3, 1.2],
      [1, 1, 1.6],
      [2, 0.5, 2.2],
      [3.01, 0.3, 3.2],
      [4.2, 0.16, 5],
    ],
  },
  beep: {
    attackSec: 0.008,
    partials: [
      [1, 1, 11],
      [2, 0.3, 13],
      [3, 0.25, 15],
    ],
  },
};

/** A pattern has one MIDI note number per step; "." is a rest. iOS plays a sound once, for less than 30 s. */
const SOUNDS = {
  chime: { timbre: "glass", stepSec: 0.25, repeatCount: 6, pattern: "79 84 88 91 . 88 . . 81 84 89 88 . 84 . ." },
  sunrise: { timbre: "keys", stepSec: 0.375, repeatCount: 4, pattern: "62 69 74 78 81 . 78 . 67 71 74 79 83 . 81 ." },
  marimba: { timbre: "wood", stepSec: 0.1875, repeatCount: 8, pattern: "72 76 79 76 81 . 79 . 72 76 79 84 81 79 . ." },
  bells: { timbre: "bell", stepSec: 0.5, repeatCount: 4, pattern: "81 76 78 73 76 . 74 78 83 80 81 ." },
  pulse: { timbre: "beep", stepSec: 0.125, repeatCount: 12, pattern: "88 88 88 93 . . . . 88 88 88 95 . . . ." },
  phase_end: { timbre: "glass", stepSec: 0.16, repeatCount: 1, pattern: `76 79 84${" .".repeat(17)}` },
};

function computeNoteSample({ attackSec, partials }, frequencyHz, timeSec) {
  const envelope = Math.min(1, timeSec / attackSec, (NOTE_LENGTH_SEC - timeSec) * 4);
  return partials
    .filter(([ratio]) => ratio * frequencyHz < SAMPLE_RATE / 2)
    .reduce((sum, [ratio, amplitude, decayRate]) => {
      const phase = 2 * Math.PI * frequencyHz * ratio * timeSec;
      return sum + envelope * amplitude * Math.exp(-decayRate * timeSec) * Math.sin(phase);
    }, 0);
}

function renderSamples({ timbre, stepSec, repeatCount, pattern }) {
  const steps = pattern.split(" ");
  const loop = new Float64Array(Math.round(steps.length * stepSec * SAMPLE_RATE));

  steps.forEach((step, stepIndex) => {
    if (step === ".") return;
    const frequencyHz = 440 * 2 ** ((Number(step) - 69) / 12);
    const startIndex = Math.round(stepIndex * stepSec * SAMPLE_RATE);
    for (let index = 0; index < NOTE_LENGTH_SEC * SAMPLE_RATE; index++) {
      loop[(startIndex + index) % loop.length] += computeNoteSample(TIMBRES[timbre], frequencyHz, index / SAMPLE_RATE);
    }
  });

  const peak = loop.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const gain = (0.95 * 32767) / peak;
  return Int16Array.from({ length: loop.length * repeatCount }, (_, index) => loop[index % loop.length] * gain);
}

for (const [name, sound] of Object.entries(SOUNDS)) {
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE, "16", renderSamples(sound));
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), waveFile.toBuffer());
}
