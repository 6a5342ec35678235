export const audio = {
  play: 'Read aloud',
  stop: 'Stop reading',
  failed: 'The text could not be read aloud. Try again.',
  missingVoice: {
    sv: 'This phone has no Swedish voice. Add one in Settings, under Accessibility.',
    en: 'This phone has no English voice. Add one in Settings, under Accessibility.',
  },
};
