export const settings = {
  title: 'Settings',
  vaultSection: 'Saved in your vault, for every device',
  scope: 'Where to look',
  wholeVault: 'Whole vault',
  includedDirectories_one: '{{count}} folder',
  includedDirectories_other: '{{count}} folders',
  excludedDirectories_one: 'All but {{count}} folder',
  excludedDirectories_other: 'All but {{count}} folders',
  captureDestination: 'Capture to',
  transfer: {
    label: 'Copy to another device',
    explanation:
      'Views and settings are in the hidden .taskwidgets folder of your vault. Obsidian Sync doesn’t carry hidden folders, so if you use it, copy them here and paste them on your other device.',
    hint: 'Obsidian Sync doesn’t carry these',
    copy: 'Copy views and settings',
    copied: 'Copied. Send the text to your other device and paste it there.',
    paste: 'Paste views and settings',
    pasteDetail: 'Adds the views, and replaces where to look and capture',
    pasted_one: 'Pasted {{count}} view and the settings.',
    pasted_other: 'Pasted {{count}} views and the settings.',
  },
  deviceSection: 'This device only',
  vault: 'Vault',
  textSize: 'Text size',
  textSizeDetail: 'In widgets',
  textSizes: { S: 'Small', M: 'Medium', L: 'Large' },
  rowCount: 'Widget rows',
  privacy: {
    title: 'Privacy',
    summary: 'Nothing collected',
    heading: 'Your notes stay yours',
    points: {
      account: {
        title: 'No account, no server',
        detail:
          'Checkline has no analytics, advertising or crash reporting, and sends nothing to us.',
      },
      directory: {
        title: 'Only the folder you choose',
        detail:
          'It reads the notes you include, and your vault’s Tasks and Daily notes settings. It changes a note only when you tap or capture.',
      },
      cache: {
        title: 'A cache on this device',
        detail:
          'Widgets draw from a copy of your task lines in the app’s private storage. Removing the app removes it.',
      },
      billing: {
        title: 'The store handles payment',
        detail:
          'The only network requests go to your app store, to buy or check the subscription. They contain nothing from your notes.',
      },
    },
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    tagline: 'The tasks in your notes, on your Home Screen.',
    formatsTitle: 'Works with',
    formats:
      'Any folder of Markdown files. Checkline reads and writes the Obsidian Tasks emoji format and Dataview inline fields. It is not affiliated with Obsidian or either plugin.',
    creditsTitle: 'Credits',
    credits:
      'Figtree and JetBrains Mono are used under the SIL Open Font License. Icons are from Lucide, under the ISC License.',
  },
} as const;
