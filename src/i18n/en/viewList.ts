export const viewList = {
  title: 'Views',
  search: 'Search',
  addWidget: 'Add a widget',
  newView: 'New view',
  importViews: 'Import from your notes',
  importDetail: 'Turn your Tasks queries into views.',
  card: {
    editHint: 'Opens the view editor',
    showAll: 'Show all {{count}}',
    showAllLabel: 'Show all {{count}} in {{name}}',
    waiting: 'Waiting for your notes',
    noTasks: 'Nothing to do here',
    options: 'Options for {{name}}',
  },
  options: {
    edit: 'Edit view',
    moveUp: 'Move up',
    moveDown: 'Move down',
    delete: 'Delete view',
  },
  moved: 'Moved to position {{position}} of {{count}}',
  deleteTitle: 'Delete “{{name}}”?',
  deleteMessage:
    'The view is removed from every device that opens this vault. Your tasks and notes stay as they are.',
  deleteConfirm: 'Delete',
  empty: {
    title: 'No views yet — create one',
    message: 'A view picks tasks from your notes and feeds a widget.',
    templates: 'Or start from',
  },
  settingsProblem: {
    banner: 'The settings file can’t be read. Showing your last good views.',
    action: 'Fix',
    title: 'Restore your last good settings?',
    message:
      '{{cause}}\n\nRestoring replaces that file with the views and settings that you see now. You can also correct the file yourself.',
    restore: 'Restore settings',
    keep: 'Leave the file as it is',
  },
  noteProblems: {
    banner_one: '“{{name}}” can’t be read, so its tasks may be missing.',
    banner_other:
      '“{{name}}” and {{otherCount}} more can’t be read, so their tasks may be missing.',
    action: 'Details',
    title: 'Notes that can’t be read',
  },
} as const;
