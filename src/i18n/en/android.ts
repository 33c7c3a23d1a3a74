export const android = {
  completeTask: 'Complete {{text}}',
  configuration: {
    title: 'Widget',
    view: 'View',
    firstView: 'First view',
    secondView: 'Second view',
    hint: 'On the widget, tap the view’s name to step through your other views.',
    noViews:
      'Choose your vault and create a view in Checkline. This widget then shows its tasks.',
    openApp: 'Open Checkline',
    needsSubscription: 'Widgets need a subscription.',
    subscribe: 'Subscribe',
  },
} as const;
