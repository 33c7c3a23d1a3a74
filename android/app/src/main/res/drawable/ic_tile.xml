<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="76"
    android:viewportHeight="76">
    <group
        android:translateX="-12"
        android:translateY="-12">
        <path
            android:pathData="M18 51l14 15 27-33M64 50h18M51 66h31"
            android:strokeColor="@color/icon_on_primary"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
    </group>
</vector>
