<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_new_task"
        android:shortcutId="new_task"
        android:shortcutShortLabel="@string/new_task">
        <!-- A static shortcut clears its task, so it targets an activity outside the app's task. -->
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.checkline.capture.CaptureActivity"
            android:targetPackage="app.checkline" />
    </shortcut>
</shortcuts>
