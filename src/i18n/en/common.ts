export const common = {
  appName: 'Checkline',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  done: 'Done',
  save: 'Save',
  undo: 'Undo',
  retry: 'Try again',
  loading: 'Loading',
  clearField: 'Clear “{{label}}”',
  decrease: 'Decrease {{label}}',
  increase: 'Increase {{label}}',
  tabs: { Views: 'Views', Capture: 'Capture', Settings: 'Settings' },
  picker: {
    search: 'Search',
    noMatches: 'Nothing matches. Try other words.',
    useTypedValue: 'Use “{{value}}”',
  },
  calendar: { previousMonth: 'Previous month', nextMonth: 'Next month' },
  loginItem: {
    label: 'Start at login',
    detail: 'Widgets on this Mac need Checkline to be running.',
    requiresApproval:
      'Allow Checkline in System Settings › General › Login Items.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'They haven’t been saved.',
    confirm: 'Discard changes',
    cancel: 'Keep editing',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Checkline couldn’t show this screen. Your notes are safe.',
  },
} as const;
