export const setup = {
  welcome: {
    title: 'The tasks in your notes, on your Home Screen',
    chooseVault: 'Choose vault folder',
    no_directory_chosen: 'No folder chosen',
    access_lost:
      'Checkline can no longer open your vault folder. Choose it again to carry on.',
    samples: { rent: 'Pay rent', stamps: 'Buy stamps', plants: 'Water plants' },
    features: {
      complete: {
        title: 'One tap to finish',
        detail: 'Each tap is an ordinary edit to your note.',
      },
      notes: {
        title: 'No second list',
        detail: 'Tasks and Dataview lines stay where they are.',
      },
      lock: {
        title: 'Private by design',
        detail: 'No account. Only the folder you choose is read.',
      },
    },
  },
  scope: {
    title: 'Where to look',
    loading: 'Listing your folders…',
    loadFailed: 'Your folders can’t be listed',
    prefill: {
      obsidian: 'Filled in from this vault’s Tasks and Daily notes settings.',
      settings_file: 'Filled in from the Checkline settings in this vault.',
    },
    directories: 'Folders in {{vaultName}}',
    wholeVault: 'Whole vault',
    noteCount_one: '{{count}} note',
    noteCount_other: '{{count}} notes',
    expand: 'Show folders in {{name}}',
    collapse: 'Hide folders in {{name}}',
    nothingSelected: 'Tick at least one folder.',
    globalFilter: 'Only lines that contain',
    globalFilterPlaceholder: '#task (optional)',
    format: 'Write new dates as',
    formats: { emoji: 'Emoji', dataview: 'Inline field' },
    exampleTask: 'Pay rent',
    thisMac: 'This Mac',
  },
} as const;
