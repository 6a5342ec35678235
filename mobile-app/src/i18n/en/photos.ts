export const photos = {
  attach: 'Attach a photo',
  attached: 'Photo attached',
  uploading: 'Uploading the photo',
  remove: 'Remove the photo',
  from: 'Photo from {{name}}',
  openHint: 'Opens the photo in full screen',
  pickFailed: 'The photo could not be opened. Choose another one.',
  accessDenied: {
    title: 'Allow photo access',
    message:
      'Milstolpe has no access to your photos. Open Settings and allow Photos to attach one. You can still send text.',
    openSettings: 'Open Settings',
  },
};
