<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="150"
    android:viewportHeight="150">
    <!-- The 100 units of assets/icon/icon.svg fill the central 72 dp, which is what a launcher shows. -->
    <group
        android:translateX="25"
        android:translateY="25">
        <path
            android:pathData="M18 51l14 15 27-33"
            android:strokeColor="@color/icon_on_primary"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
        <path
            android:pathData="M64 50h18M51 66h31"
            android:strokeColor="@color/icon_inverse_primary"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
    </group>
</vector>
