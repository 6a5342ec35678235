export const downloads = {
  downloaded: 'Downloaded',
  usedSpace: 'Space used',
  availableSpace: 'Free space',
  text: 'Theory and questions',
  textSummary_one: '{{count}} chapter · {{questions}} questions',
  textSummary_other: '{{count}} chapters · {{questions}} questions',
  images: 'Pictures and road signs',
  recordings: 'Recordings',
  fileProgress: '{{stored}} of {{total}} · {{size}} in all',
  awaitingFullAccess:
    'You have full access. Everything opens once the course has downloaded, which needs a connection.',
  storageFullBanner: 'Your phone is full, so parts of the course could not be downloaded.',
  statuses: {
    complete: {
      title: 'Ready to use offline',
      message: 'Chapters, road signs, games and tests work without a connection.',
    },
    downloading: {
      title: 'Downloading',
      message: 'Keep studying. The download continues while the app is open.',
    },
    offline: {
      title: 'Download paused',
      message: 'It continues by itself when you are back online. What is downloaded works now.',
    },
    storageFull: {
      title: 'Not enough space',
      message: 'Remove films or free up space on your phone. What is downloaded still works.',
    },
    downloadFailed: {
      title: 'Some files are missing',
      message: 'They could not be downloaded. The rest works, and the app keeps trying.',
    },
    updateFailed: {
      title: 'The course was not updated',
      message: 'You can keep using the version on your phone. The app keeps trying.',
    },
  },
  films: {
    summary:
      '{{stored}} of {{total}} downloaded. A film that is not downloaded needs a connection.',
    downloadAll: 'Download all · {{size}}',
    removeAll: 'Remove all',
    statuses: {
      remote: '{{size}}',
      pending: 'Queued · {{size}}',
      stored: 'Downloaded · {{size}}',
    },
    actions: {
      remote: 'Download: {{title}}',
      pending: 'Cancel download: {{title}}',
      stored: 'Remove: {{title}}',
    },
    removal: {
      title_one: 'Remove the film?',
      title_other: 'Remove {{count}} films?',
      message_one: 'You can still watch it online, or download it again.',
      message_other: 'You can still watch them online, or download them again.',
      confirm: 'Remove',
    },
  },
};
