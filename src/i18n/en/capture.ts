export const capture = {
  title: 'Capture',
  fieldLabel: 'New task',
  placeholder: 'Call the dentist fri #health',
  linkPlaceholder: 'Add a date, tag or priority',
  mailMessage: 'Mail message',
  removeLink: 'Remove link',
  save: 'Save task',
  justAdded: 'Just added',
  draftNotKept:
    'Your draft couldn’t be stored on this device. Save it before you leave.',
  chips: {
    date: 'Date',
    tag: 'Tag',
    priority: 'Priority',
    repeat: 'Repeat',
    withValue: '{{name}}: {{value}}',
    keepAsText: 'Keep “{{words}}” as text',
    suggestTag: 'Use {{tag}}',
  },
  removeField: {
    date: 'Remove date',
    tag: 'Remove tag',
    repeat: 'Don’t repeat',
  },
  tagPlaceholder: 'Find or create a tag',
  repeatPlaceholder: 'Type a rule, like every 3 days',
  preview: {
    title: 'Will be written',
    underHeading: 'Under “{{heading}}”',
    atEnd: 'At the end of the note',
    change: 'Change',
    changeLabel: 'Change where tasks are saved',
    noDestination: 'No note chosen',
    hint: 'Type a day like tomorrow or 15 jan, a #tag, a priority like !high, or a repeat like every week.',
  },
  problems: {
    too_long:
      'This is too long for one task. Shorten it to {{maxLength, number}} characters or fewer.',
    invalid_destination:
      'The note that tasks are saved to has an invalid name. Change it in Checkline’s settings, under Capture to.',
  },
  notices: {
    heldDraft: 'Your earlier draft is kept: “{{text}}”',
    switchDraft: 'Open draft',
    createDirectory: 'Create folder',
    outOfScope:
      'Checkline doesn’t look in “{{directory}}”, so tasks saved there won’t show in your views.',
    rootOutOfScope:
      'Checkline doesn’t look at the top level of your vault, so tasks saved there won’t show in your views.',
    clear: 'Clear',
    include: 'Include',
    mailPermissionDenied:
      'Checkline can’t read the selected message. Allow it to control Mail in System Settings › Privacy & Security › Automation.',
  },
  saved: {
    message: 'Added to {{note}}',
    templater_script:
      'Added to {{note}}. It’s a plain note, because only Obsidian can run your Templater template.',
    unreadable_template:
      'Added to {{note}}. It’s a plain note, because your daily note template couldn’t be read.',
    openNote: 'Open note',
  },
  destination: {
    title: 'Capture to',
    mode: 'Save new tasks to',
    daily: 'Daily note',
    inbox: 'Inbox note',
    directory: 'Folder',
    root: 'Top level',
    directoryPlaceholder: 'Find or name a folder',
    pattern: 'File name',
    patternHint:
      'The date format from Obsidian’s Daily notes, such as YYYY-MM-DD or YYYY/MMMM/Do dddd.',
    heading: 'Heading',
    noHeading: 'End of note',
    headingPlaceholder: 'Find or name a heading',
    inboxPath: 'Note',
    inboxHint: 'Its path in your vault, such as Inbox or Projects/Inbox.',
    chooseNote: 'Choose a note with tasks',
    example: { daily: 'Today’s tasks go to', inbox: 'Tasks go to' },
    explanation: {
      daily:
        'A missing note is created, from your daily note template if you have one. A missing heading is added at the end.',
      inbox: 'If the note is missing, your first task creates it.',
    },
    problems: {
      missing_name: 'Enter a name for the note.',
      outside_vault: 'Enter a path inside your vault.',
      hidden_path: 'A name can’t start with a full stop.',
      invalid_character: 'A name can’t contain any of : * ? " < > |',
      name_too_long: 'This name is too long for a file.',
    },
  },
} as const;
