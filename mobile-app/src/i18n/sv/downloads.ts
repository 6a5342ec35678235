import type * as en from '../en';

export const downloads: typeof en.downloads = {
  downloaded: 'Nedladdat',
  usedSpace: 'Använt utrymme',
  availableSpace: 'Ledigt utrymme',
  text: 'Teori och frågor',
  textSummary_one: '{{count}} kapitel · {{questions}} frågor',
  textSummary_other: '{{count}} kapitel · {{questions}} frågor',
  images: 'Bilder och vägmärken',
  recordings: 'Inspelningar',
  fileProgress: '{{stored}} av {{total}} · totalt {{size}}',
  awaitingFullAccess:
    'Du har full tillgång. Allt öppnas när kursen har laddats ner, och det kräver uppkoppling.',
  storageFullBanner: 'Utrymmet i telefonen är slut, så delar av kursen kunde inte laddas ner.',
  statuses: {
    complete: {
      title: 'Klar att använda offline',
      message: 'Kapitel, vägmärken, spel och prov fungerar utan uppkoppling.',
    },
    downloading: {
      title: 'Laddar ner',
      message: 'Plugga på som vanligt. Nedladdningen fortsätter medan appen är öppen.',
    },
    offline: {
      title: 'Nedladdningen är pausad',
      message: 'Den fortsätter av sig själv när du är uppkopplad. Det nedladdade fungerar redan.',
    },
    storageFull: {
      title: 'Utrymmet räcker inte',
      message: 'Ta bort filmer eller frigör utrymme i telefonen. Det nedladdade fungerar ändå.',
    },
    downloadFailed: {
      title: 'Några filer saknas',
      message: 'De gick inte att ladda ner. Resten fungerar, och appen försöker snart igen.',
    },
    updateFailed: {
      title: 'Kursen uppdaterades inte',
      message: 'Du kan fortsätta med versionen i telefonen. Appen försöker snart igen.',
    },
  },
  films: {
    summary:
      '{{stored}} av {{total}} nedladdade. En film som inte är nedladdad kräver uppkoppling.',
    downloadAll: 'Ladda ner alla · {{size}}',
    removeAll: 'Ta bort alla',
    statuses: {
      remote: '{{size}}',
      pending: 'I kö · {{size}}',
      stored: 'Nedladdad · {{size}}',
    },
    actions: {
      remote: 'Ladda ner: {{title}}',
      pending: 'Avbryt nedladdningen: {{title}}',
      stored: 'Ta bort: {{title}}',
    },
    removal: {
      title_one: 'Ta bort filmen?',
      title_other: 'Ta bort {{count}} filmer?',
      message_one: 'Du kan fortfarande se den via nätet eller ladda ner den igen.',
      message_other: 'Du kan fortfarande se dem via nätet eller ladda ner dem igen.',
      confirm: 'Ta bort',
    },
  },
};
