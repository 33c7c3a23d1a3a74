export const errors = {
  not_found: '“{{path}}” no longer exists. It may have been moved or renamed.',
  already_exists: '“{{path}}” was just created by another app. Try again.',
  conflict: '“{{path}}” keeps changing in another app. Try again.',
  invalid_encoding:
    '“{{path}}” isn’t UTF-8 text. Save it as UTF-8 in your editor.',
  invalid_path: '“{{path}}” isn’t a path inside your vault.',
  not_downloaded:
    '“{{path}}” isn’t downloaded to this device. Choose Keep Downloaded for your vault in Files.',
  permission_denied: 'Checkline doesn’t have permission to use “{{path}}”.',
  disk_full: 'This device is out of storage. Free up some space and try again.',
  io_error: '“{{path}}” couldn’t be read or saved. Try again.',
  vault_unreachable:
    'Your vault folder can’t be reached right now, or is empty. If this lasts, choose it again in Settings.',
  task_changed: 'Task changed — refresh',
  invalid_date: 'That date doesn’t exist. Pick another one.',
  undo_conflict: 'Can’t undo: the task has been edited since.',
  undo_expired: 'It’s too late to undo that change.',
  note_too_large: '“{{path}}” is larger than the limit of {{maxNoteSize}} MB.',
  line_too_long:
    '“{{path}}” has a task longer than the limit of {{maxLineLength, number}} characters.',
  directory_too_deep:
    '“{{path}}” is nested deeper than the limit of {{maxDirectoryDepth}} folders.',
  directory_not_found: 'The folder “{{path}}” isn’t in your vault.',
  settings_invalid: 'The settings file “{{path}}” isn’t valid JSON settings.',
  settings_missing: 'The settings file “{{path}}” is missing.',
  settings_too_new:
    'Your settings were saved by a newer Checkline. Update the app to use them.',
  settings_path_invalid:
    'The path in the setting “{{key}}” leads outside your vault.',
  invalidSettingsKey: 'The settings file has an invalid value for “{{key}}”.',
  pasted_text_invalid:
    'The clipboard doesn’t hold Checkline settings. Copy them on your other device first.',
  no_notes_app: 'No notes app opened “{{path}}”. Is Obsidian installed?',
  unknown: 'Something went wrong. Try again.',
} as const;
