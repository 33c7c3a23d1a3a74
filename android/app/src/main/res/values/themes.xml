<resources>

    <style name="Theme.Checkline" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Also the background of the launch screen. -->
        <item name="android:windowBackground">@color/background</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <!-- The app draws its own fields, and AppCompat's underline drawable can crash a TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="colorAccent">@color/primary</item>
        <item name="colorPrimary">@color/primary</item>
    </style>
</resources>
