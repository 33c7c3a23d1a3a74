<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/icon_primary" />
    <foreground android:drawable="@drawable/ic_new_task_foreground" />
    <monochrome android:drawable="@drawable/ic_new_task_foreground" />
</adaptive-icon>
